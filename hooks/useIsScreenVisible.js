import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

/** Tabs stay mounted, so live animations check this to stop while they are hidden. */
export default function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isForeground = useSelector((state) => state.device.isForeground);
  return isFocused && isForeground;
}
