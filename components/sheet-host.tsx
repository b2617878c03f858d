import type { ReactElement } from 'react';

import { useSheetStore } from '@/hooks/stores/sheet';

import { FeedingSheet } from './feeding/feeding-sheet';
import { PlanSheet } from './groups/plan-sheet';
import { ScheduleSheet } from './groups/schedule-sheet';
import { LaterSheet } from './reminders/later-sheet';

/** Shows the sheet that `useSheets` has opened. */
export function SheetHost(): ReactElement | null {
  const sheet = useSheetStore(({ open }) => open);
  switch (sheet?.kind) {
    case 'feeding':
      return <FeedingSheet draft={sheet.draft} />;
    case 'plan':
      return <PlanSheet draft={sheet.draft} />;
    case 'schedule':
      return <ScheduleSheet draft={sheet.draft} />;
    case 'later':
      return <LaterSheet draft={sheet.draft} />;
    default:
      return null;
  }
}
