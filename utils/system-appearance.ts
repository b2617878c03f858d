import { Appearance } from 'react-native';

import type { Language, Theme } from '@/lib/model';

/** Makes the system's own dialogs and pickers follow the app's theme. They keep the phone's language. */
export function applySystemAppearance(theme: Theme, _language: Language): void {
  Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
}
