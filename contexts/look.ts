import type { Palette, Scheme } from '@/constants/tokens';
import type { Language } from '@/lib/model';

import { createRequiredContext } from './required-context';

export interface Look {
  scheme: Scheme;
  palette: Palette;
  language: Language;
}

export const [LookContext, useLook] = createRequiredContext<Look>('LookContext');
