import type { Translate } from '@/lib/text/i18n';

import { ask } from './stores/confirm';

export function askToDiscard(t: Translate, title: string = t('discard.title')): Promise<boolean> {
  return ask({ title, message: t('discard.message'), yes: t('discard.confirm'), no: t('discard.keep') });
}
