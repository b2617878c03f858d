import type { Language, ThemeSetting } from '@/lib/rules/choices';

export function applySystemAppearance(theme: ThemeSetting, language: Language): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  document.documentElement.lang = language;
}
