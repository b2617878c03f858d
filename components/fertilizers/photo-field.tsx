import { useEffect, useState, type ReactElement } from 'react';

import { useGarden } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import { useAction } from '@/hooks/use-action';
import { deleteUnusedPhotos } from '@/lib/actions/photos';
import type { FertilizerForm } from '@/lib/forms/forms';
import type { Queue } from '@/lib/queue';
import type { Photos, PhotoSource } from '@/lib/services';

import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { Row } from '../ui/layout';
import { FertilizerPicture } from './fertilizer-picture';

interface Props {
  form: FertilizerForm;
  /** The photo that the fertilizer had when the editor opened. */
  savedPhoto: string | null;
  /** The editor saves through this too, so Save waits for a photo that is being prepared. */
  inTurn: Queue;
  onChange: (photoUri: string | null) => void;
}

export function PhotoField({ form, savedPhoto, inTurn, onChange }: Props): ReactElement {
  const { t } = useLocale();
  const garden = useGarden();
  const [denied, setDenied] = useState(false);
  const [preparing, setPreparing] = useState(false);
  const [photosSeen] = useState(() => new Set([savedPhoto, form.photoUri]));

  // However the editor ends, saved, discarded or deleted, only the photo that is then in use stays.
  useEffect(
    () => () => void deleteUnusedPhotos(garden, (name) => photosSeen.has(name)),
    [garden, photosSeen],
  );

  async function addPhoto(photos: Photos, source: PhotoSource): Promise<void> {
    setPreparing(true);
    const picked = await photos.add(source, form).finally(() => setPreparing(false));
    setDenied(!picked.ok && picked.refusal === 'denied');
    if (!picked.ok) return;
    photosSeen.add(picked.value);
    onChange(picked.value);
  }

  const pick = useAction(({ photos }, source: PhotoSource) => inTurn(() => addPhoto(photos, source)), {
    oneAtATime: true,
    failure: 'photo.unreadable',
  });

  return (
    <Field
      label={t('photo.label')}
      hint={preparing ? t('photo.preparing') : undefined}
      problem={denied && !preparing ? t('photo.denied') : undefined}
    >
      {form.photoUri !== null && <FertilizerPicture type={form.type} photoUri={form.photoUri} size="whole" />}
      <Row wrap>
        <Button
          variant="slim"
          icon="camera"
          label={t('photo.camera')}
          onPress={() => pick('camera')}
          testID="take-photo"
        />
        <Button
          variant="slim"
          icon="image"
          label={t('photo.library')}
          onPress={() => pick('library')}
          testID="choose-photo"
        />
        {form.photoUri !== null && (
          <Button
            variant="slimDestructive"
            label={t('photo.remove')}
            onPress={() => onChange(null)}
            testID="remove-photo"
          />
        )}
      </Row>
    </Field>
  );
}
