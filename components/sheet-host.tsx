import type { ReactElement } from 'react';

import { useSetAsideWatch } from '@/hooks/set-aside-sheet';
import { useSheetStore } from '@/hooks/stores/sheet';

import { FeedingSheet } from './feeding/feeding-sheet';
import { ScheduleSheet } from './groups/schedule-sheet';
import { NextFeedingSheet } from './next-feeding/next-feeding-sheet';

/** Shows the sheet that `useSheets` has opened. */
export function SheetHost(): ReactElement | null {
  const sheet = useSheetStore(({ open }) => open);
  useSetAsideWatch();
  switch (sheet?.kind) {
    case 'feeding':
      return <FeedingSheet draft={sheet.draft} />;
    case 'nextFeeding':
      return <NextFeedingSheet draft={sheet.draft} />;
    case 'schedule':
      return <ScheduleSheet draft={sheet.draft} />;
    default:
      return null;
  }
}
