import { useEffect, useState, type ReactElement } from 'react';

import { useGarden } from '@/contexts/garden';
import { useLocale } from '@/contexts/locale';
import { useAction } from '@/hooks/use-action';
import { deleteUnusedPhotos } from '@/lib/actions/photos';
import type { FertilizerForm } from '@/lib/forms';
import type { PhotoSource } from '@/lib/services';

import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { Row } from '../ui/layout';
import { FertilizerPicture } from './fertilizer-picture';

interface Props {
  form: FertilizerForm;
  /** The photo that the fertilizer had when the editor opened. */
  savedPhoto: string | null;
  onChange: (photoUri: string | null) => void;
}

export function PhotoField({ form, savedPhoto, onChange }: Props): ReactElement {
  const { t } = useLocale();
  const garden = useGarden();
  const [denied, setDenied] = useState(false);
  const [photosSeen] = useState(() => new Set([savedPhoto, form.photoUri]));

  // However the editor ends, saved, discarded or deleted, only the photo that is then in use stays.
  useEffect(
    () => () => void deleteUnusedPhotos(garden, (name) => photosSeen.has(name)),
    [garden, photosSeen],
  );

  const pick = useAction(({ photos }, source: PhotoSource) => photos.add(source, form), {
    oneAtATime: true,
    failure: 'photo.unreadable',
    onDone(picked) {
      setDenied(!picked.ok && picked.refusal === 'denied');
      if (!picked.ok) return;
      photosSeen.add(picked.value);
      onChange(picked.value);
    },
  });

  return (
    <Field label={t('photo.label')} problem={denied ? t('photo.denied') : undefined}>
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
