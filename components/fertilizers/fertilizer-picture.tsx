import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/tokens';
import { usePhotoAddress } from '@/hooks/queries';
import { themedStyles } from '@/hooks/themed-styles';
import { useLocale } from '@/hooks/use-locale';
import type { Fertilizer, FertilizerType } from '@/lib/model';

import { Icon, type IconName } from '../ui/icon';

const TYPE_ICONS: Record<FertilizerType, IconName> = {
  compost: 'recycle',
  npk: 'grain',
  vermicompost: 'shovel',
  liquid: 'water',
  bone_meal: 'bone',
  organic_other: 'leaf',
  chemical_other: 'flask',
};

interface Props extends Pick<Fertilizer, 'type' | 'photoUri'> {
  height: number;
}

/** The fertilizer's photo, or the icon of its type. */
export function FertilizerPicture({ type, photoUri, height }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { height }]}>
      <Icon name={TYPE_ICONS[type]} tone="brand" size={48} />
      {photoUri !== null && <Photo name={photoUri} />}
    </View>
  );
}

function Photo({ name }: { name: string }): ReactElement | null {
  const { t } = useLocale();
  const uri = usePhotoAddress(name);
  if (!uri) return null;
  // Not cached on disk, where a copy would outlive a deleted photo.
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={t('photo.of')}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.tag,
      backgroundColor: palette.well,
    },
  }),
);
