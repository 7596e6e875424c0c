import Feather from '@expo/vector-icons/Feather';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { loadAsync } from 'expo-font';

import { fontFamilies } from './theme';

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Feather.font,
    [fontFamilies.regular]: Figtree_400Regular,
    [fontFamilies.bold]: Figtree_700Bold,
    [fontFamilies.extraBold]: Figtree_800ExtraBold,
  });
}
