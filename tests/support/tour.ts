import { ROW_TEXT_SCALE, TITLE_TEXT_SCALE, TYPE_SIZE } from '@/constants/tokens';
import { addDays } from '@/lib/time/dates';

import type { Grower } from './grower';

/** Walks from a fresh install through every screen, and calls `look` on each. */
export async function tour(
  grower: Grower,
  today: string,
  garden: object,
  look: (screen: string) => Promise<void>,
): Promise<void> {
  async function visit(screen: string, taps: string[], shows: string): Promise<void> {
    await grower.tap(...taps);
    await grower
      .find(shows)
      .first()
      .evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
    await look(screen);
  }

  await visit('empty-calendar', [], 'log-feeding');
  await visit('empty-sheet', ['log-feeding', 'save'], 'save');
  await visit('empty-groups', ['close-sheet', 'tab-groups'], 'add-group');
  await visit('group-editor', ['add-group', 'save'], 'save');
  await visit('empty-fertilizers', ['back', 'tab-fertilizers'], 'add-fertilizer');

  await grower.importBackup(garden);
  await grower.page.reload();
  await visit('offer', [], 'offer');
  await grower.tap('accept-once');
  await grower.find('offer').waitFor({ state: 'hidden' });
  await grower.find('calendar').evaluate((list) => (list.scrollTop = 0));
  await look('calendar');
  await grower.find('due-heading').evaluate((heading) => heading.scrollIntoView());
  await look('due-soon');
  await visit('remind-later', ['remind-later'], 'stop-reminding');
  await visit('pause', ['open-pause'], 'field-pause');
  await visit('log-feeding', ['close-sheet', 'log-round'], 'save');
  await visit('unit-menu', ['field-unit'], 'close-menu');
  await visit('choosing', ['close-menu', 'close-sheet', 'log-feeding'], 'all-groups');
  await visit('undo', ['close-sheet', 'round-done'], 'undo');
  await visit('day-ahead', [`day-${addDays(today, 3)}`], 'plan-feeding');
  await visit('plan', ['plan-feeding'], 'field-later-date');
  await visit('day-detail', ['close-sheet', 'back', `day-${addDays(today, -2)}`], 'edit-feeding');
  await visit('groups', ['back', 'tab-groups'], 'group-row');
  await visit('group-detail', ['group-row'], 'log-for-group');
  await grower.find('field-pause').fill(addDays(today, 40));
  await visit('paused-group', [], 'resume');
  await visit('feeding-months', ['edit-group', 'feeding-months', 'month-4', 'month-5'], 'month-12');
  await visit('paused-row', ['save', 'back'], 'resume-group');
  await visit('pair-editor', ['group-row', 'edit-schedule'], 'save');
  await visit('delete-group', ['close-sheet', 'delete-group'], 'confirm');
  await visit('fertilizers', ['cancel', 'back', 'tab-fertilizers'], 'search');
  await visit('fertilizer-editor', ['fertilizer-card'], 'save');
  await visit('photo-field', [], 'choose-photo');
  await visit('settings', ['back', 'tab-settings'], 'tab-settings');
  await visit('upcoming', ['upcoming', 'reminder-help'], 'reminder-help');
  await visit('your-data', [], 'delete-all');
  await visit('delete-all', ['delete-all'], 'confirm');
}

/** Does to the page what a phone's 200% text setting does. Days, tabs, titles and toasts stop where they do there. */
export async function enlargeText(grower: Grower): Promise<void> {
  await grower.page.evaluate(`
    for (const element of document.querySelectorAll('[dir="auto"]:not([data-enlarged])')) {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      if (!fontFamily.includes('Poppins')) continue;
      const inRow = element.closest('[role="tab"], [data-testid^="day-"], [data-testid="weekdays"]');
      const capped = fontSize === '${TYPE_SIZE.title}px' || element.closest('[data-testid="toast"], [data-testid="undo"]');
      const scale = inRow ? ${ROW_TEXT_SCALE} : capped ? ${TITLE_TEXT_SCALE} : 2;
      element.dataset.enlarged = '';
      element.style.fontSize = parseFloat(fontSize) * scale + 'px';
      element.style.lineHeight = parseFloat(lineHeight) * scale + 'px';
    }`);
}

export interface View {
  locale: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  names: 'en' | 'hi' | 'longHindi';
  largeText?: boolean;
}

const PHONE = { width: 360, height: 640 };
const SMALL_PHONE = { width: 320, height: 568 };

/** The combinations in which every screen is checked. */
export const VIEWS: Record<string, View> = {
  'en-light': { locale: 'en-IN', colorScheme: 'light', viewport: PHONE, names: 'en' },
  'en-dark': { locale: 'en-IN', colorScheme: 'dark', viewport: PHONE, names: 'en' },
  'hi-light': { locale: 'hi-IN', colorScheme: 'light', viewport: PHONE, names: 'hi' },
  'hi-dark': { locale: 'hi-IN', colorScheme: 'dark', viewport: PHONE, names: 'hi' },
  'hi-small': { locale: 'hi-IN', colorScheme: 'light', viewport: SMALL_PHONE, names: 'longHindi' },
  'en-small-large-text': {
    locale: 'en-IN',
    colorScheme: 'light',
    viewport: SMALL_PHONE,
    names: 'en',
    largeText: true,
  },
  'hi-large-text': {
    locale: 'hi-IN',
    colorScheme: 'dark',
    viewport: PHONE,
    names: 'longHindi',
    largeText: true,
  },
};
