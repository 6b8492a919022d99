/** Tests run as iOS unless they call `selectAndroid`. */
import { Platform } from 'react-native';

export function selectAndroid(apiLevel = 36) {
  Platform.OS = 'android';
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

afterEach(() => {
  Platform.OS = 'ios';
});
