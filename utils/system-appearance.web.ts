import type { Language, Theme } from '@/lib/model';

export function applySystemAppearance(theme: Theme, language: Language): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  document.documentElement.lang = language;
}
