import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

/** The argument for `useFonts`. Its keys are the font families in `typography.css`. */
export const FONTS = { Inter_500Medium, Inter_700Bold, Inter_800ExtraBold };
