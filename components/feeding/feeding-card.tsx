import type { ReactElement } from 'react';

import { ask } from '@/hooks/stores/confirm';
import { useAction } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { deleteFeeding } from '@/lib/actions/feedings';
import type { FeedingWithGroups } from '@/lib/model';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Row } from '../ui/layout';
import { FeedingSummary } from './feeding-summary';

interface Props {
  feeding: FeedingWithGroups;
  onEdit: (feeding: FeedingWithGroups) => void;
}

export function FeedingCard({ feeding, onEdit }: Props): ReactElement {
  const { t } = useLocale();
  const remove = useAction(deleteFeeding);
  const which = { fertilizer: feeding.fertilizerName, time: feeding.time };

  async function confirmAndDelete(): Promise<void> {
    const question = {
      title: t('day.deleteTitle'),
      message: t('day.deleteMessage'),
      yes: t('common.delete'),
    };
    if (await ask(question)) remove.run(feeding.id);
  }

  return (
    <Card testID="feeding">
      <FeedingSummary feeding={feeding} when={feeding.time} groups={feeding.groups} />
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
