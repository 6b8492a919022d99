/** The pairing state selects the set of screens, and the first screen of a set is the one shown. */
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { colors } from '../constants/tokens';
import FeedbackScreen from '../pages/FeedbackScreen';
import PairAgainScreen from '../pages/PairAgainScreen';
import PairScreen from '../pages/PairScreen';
import PrivacyScreen from '../pages/PrivacyScreen';
import SettingsScreen from '../pages/SettingsScreen';
import SetupScreen from '../pages/SetupScreen';
import ShortcutScreen from '../pages/ShortcutScreen';
import ThemeEditorScreen from '../pages/ThemeEditorScreen';
import { selectIsPaired } from '../store/selectors';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

// By default iOS 26 swipes back from anywhere, which competes with sliders and the color wheel.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function RootNavigator() {
  const isPaired = useSelector(selectIsPaired);
  // Credentials can expire at any moment, and changing the set of screens would lose the input.
  const hasUnsavedInput = useSelector((state) => state.ui.hasUnsavedInput);
  const isExpired = useSelector((state) => state.connection.status === 'expired');

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isPaired || hasUnsavedInput ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ThemeEditor" component={ThemeEditorScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Shortcut" component={ShortcutScreen} />
            <Stack.Screen name="Feedback" component={FeedbackScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </>
        ) : (
          <>
            {isExpired && <Stack.Screen name="PairAgain" component={PairAgainScreen} />}
            <Stack.Screen name="Setup" component={SetupScreen} />
            <Stack.Screen name="Pair" component={PairScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
