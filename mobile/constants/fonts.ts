import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_400Regular_Italic } from '@expo-google-fonts/poppins/400Regular_Italic';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

/** One family per weight, because Android does not select a runtime font by `fontWeight`. */
export const textFontAssets: Record<string, number> = {
  'Poppins-Regular': Poppins_400Regular,
  'Poppins-Medium': Poppins_500Medium,
  'Poppins-SemiBold': Poppins_600SemiBold,
};

export const fontAssets: Record<string, number> = {
  ...textFontAssets,
  'Poppins-Italic': Poppins_400Regular_Italic,
  Ionicons,
};
