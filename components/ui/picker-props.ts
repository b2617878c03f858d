import type { ReactNode } from 'react';

/** What `system-picker.tsx` and its web twin both take. Values are `YYYY-MM-DD` or `HH:mm`. */
export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string | null;
  /** The value in the app's language. */
  shown: string;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
  testID?: string;
  children: ReactNode;
}
