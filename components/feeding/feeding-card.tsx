import type { ReactElement } from 'react';

import { useLocale } from '@/contexts/locale';
import { ask } from '@/hooks/stores/confirm';
import { useAction } from '@/hooks/use-action';
import { useResultToasts } from '@/hooks/use-result-toasts';
import { deleteFeeding } from '@/lib/actions/feedings';
import type { FeedingWithGroups } from '@/lib/rules/model';
import { formatDose, joinFacts, nameGroups } from '@/lib/text/format';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Row } from '../ui/layout';
import { FeedingSummary } from './feeding-summary';

interface Props {
  feeding: FeedingWithGroups;
  onEdit: (feeding: FeedingWithGroups) => void;
}

export function FeedingCard({ feeding, onEdit }: Props): ReactElement {
  const { t, dates } = useLocale();
  const toasts = useResultToasts();
  const remove = useAction(deleteFeeding, {
    onDone(replaced) {
      toasts.undoable(
        t('feeding.deleted'),
        replaced,
        'deleted',
        joinFacts(feeding.fertilizerName, formatDose(t, feeding)),
      );
    },
  });
  const which = { fertilizer: feeding.fertilizerName, time: dates.time(feeding.time) };

  async function confirmAndDelete(): Promise<void> {
    const facts = joinFacts(formatDose(t, feeding), nameGroups(t, feeding.groups));
    const question = {
      title: t('day.deleteTitle', which),
      message: `${facts}\n\n${t('day.deleteMessage')}`.trim(),
      yes: t('common.delete'),
    };
    if (await ask(question)) remove(feeding.id);
  }

  return (
    <Card testID="feeding">
      <FeedingSummary feeding={feeding} when={which.time} groups={feeding.groups} />
      <Row wrap>
        <Button
          variant="slim"
          icon="pencil"
          label={t('common.edit')}
          spokenLabel={t('day.editFeeding', which)}
          onPress={() => onEdit(feeding)}
          testID="edit-feeding"
        />
        <Button
          variant="slimDestructive"
          icon="delete-outline"
          label={t('common.delete')}
          spokenLabel={t('day.deleteFeeding', which)}
          onPress={confirmAndDelete}
          testID="delete-feeding"
        />
      </Row>
    </Card>
  );
}
