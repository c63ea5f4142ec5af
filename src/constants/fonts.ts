import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

export const FONTS = { Nunito_500Medium, Nunito_700Bold, Nunito_800ExtraBold, Ionicons };
