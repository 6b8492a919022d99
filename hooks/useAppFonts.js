import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';
import { useFonts } from 'expo-font';

/** Returns true once loading has ended. After a failure the app runs in the system font. */
export default function useAppFonts() {
  const [isLoaded, error] = useFonts({
    ...MaterialCommunityIcons.font,
    Manrope_500Medium,
    Manrope_700Bold,
    Manrope_800ExtraBold,
    Sora_600SemiBold,
    Sora_700Bold,
  });
  return isLoaded || error !== null;
}
