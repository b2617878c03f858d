import { Appearance } from 'react-native';

import type { Language, ThemeSetting } from '@/lib/rules/choices';

/** Makes the system's own dialogs and pickers follow the app's theme. They keep the phone's language. */
export function applySystemAppearance(theme: ThemeSetting, _language: Language): void {
  Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
}
