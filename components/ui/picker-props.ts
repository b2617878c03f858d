import type { ReactNode } from 'react';

import type { LocalDate } from '@/lib/model';

/** What `system-picker.tsx` and its web twin both take. Values are a `LocalDate` or a `LocalTime`. */
export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string | null;
  /** The value in the app's language. */
  shown: string;
  onChange: (value: string) => void;
  min?: LocalDate;
  max?: LocalDate;
  testID?: string;
  children: ReactNode;
}
