import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Mali_500Medium } from '@expo-google-fonts/mali/500Medium';
import { Mali_700Bold } from '@expo-google-fonts/mali/700Bold';

export const fontAssets = { Fredoka_600SemiBold, Mali_500Medium, Mali_700Bold };
