import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTES, RADIUS } from '@/constants/tokens';
import { useLocale } from '@/contexts/locale';
import { usePhotoAddress } from '@/hooks/queries';
import { themedStyles } from '@/hooks/themed-styles';
import type { FertilizerType } from '@/lib/rules/choices';
import type { Fertilizer } from '@/lib/rules/model';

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

/** Behind a picture that may be transparent. Labels are drawn for white, in either theme. */
const PAPER = { backgroundColor: PALETTES.light.page };

interface Props extends Pick<Fertilizer, 'type' | 'photoUri'> {
  /** A thumbnail is cropped to fill its frame. A whole photo shows all of its label. */
  size: 'thumbnail' | 'whole';
}

/** The fertilizer's photo, or the icon of its type. */
export function FertilizerPicture({ type, photoUri, size }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles[size]]}>
      <Icon name={TYPE_ICONS[type]} tone="brand" size={48} />
      {photoUri !== null && <Photo name={photoUri} cropped={size === 'thumbnail'} />}
    </View>
  );
}

function Photo({ name, cropped }: { name: string; cropped: boolean }): ReactElement | null {
  const { t } = useLocale();
  const uri = usePhotoAddress(name);
  if (!uri) return null;
  // Not cached on disk, where a copy would outlive a deleted photo.
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={t('photo.of')}
      cachePolicy="memory"
      contentFit={cropped ? 'cover' : 'contain'}
      style={[StyleSheet.absoluteFill, name.endsWith('.png') && PAPER]}
    />
  );
}

const useStyles = themedStyles((palette) =>
  StyleSheet.create({
    thumbnail: { height: 88 },
    whole: { height: 320 },
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.tag,
      backgroundColor: palette.well,
    },
  }),
);
