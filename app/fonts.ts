import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_800ExtraBold } from '@expo-google-fonts/poppins/800ExtraBold';
import { loadAsync } from 'expo-font';

import { FONT } from '@/constants/tokens';
import { logError } from '@/utils/log';

/** Never rejects: the app is of more use in the system's font than not at all. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT.plain]: Poppins_400Regular,
    [FONT.strong]: Poppins_600SemiBold,
    [FONT.loud]: Poppins_800ExtraBold,
    [FONT.icons]: require('@/assets/icons.ttf'),
  }).catch(logError);
}
