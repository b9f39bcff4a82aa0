import { getFoliagePart, getSpecies, type SpeciesPart } from '@leafmark/domain/catalogue';
import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import { SPECIES_ASSETS } from '../../assets/species';
import { colors, radii } from '../../styles/tokens';

type PlateSize = 'small' | 'full';

export function getPlateSource(speciesId: string, part: SpeciesPart, size: PlateSize): number | undefined {
  return SPECIES_ASSETS[speciesId]?.[part]?.[size];
}

interface PlateImageProps extends Pick<ImageProps, 'source' | 'placeholder' | 'onLoadEnd'> {
  /** Omit it where adjacent text already names the picture. */
  label?: string;
  /** Must give the dimensions. Plates are square. */
  style: ImageProps['style'];
}

export function PlateImage({ label = '', style, ...imageProps }: PlateImageProps) {
  return (
    <Image
      {...imageProps}
      placeholderContentFit="contain"
      contentFit="contain"
      accessible={label !== ''}
      accessibilityLabel={label}
      draggable={false}
      style={[styles.plate, style]}
    />
  );
}

interface SpeciesImageProps extends Pick<PlateImageProps, 'label' | 'style' | 'onLoadEnd'> {
  speciesId: string;
  /** Defaults to the leaf or needle. */
  part?: SpeciesPart;
  size?: PlateSize;
}

export function SpeciesImage({
  speciesId,
  part = getFoliagePart(getSpecies(speciesId)),
  size = 'small',
  ...imageProps
}: SpeciesImageProps) {
  return (
    <PlateImage
      {...imageProps}
      source={getPlateSource(speciesId, part, size)}
      // On web the small plate is available offline before the full one has downloaded.
      placeholder={size === 'full' ? getPlateSource(speciesId, part, 'small') : undefined}
    />
  );
}

const styles = StyleSheet.create({ plate: { borderRadius: radii.row, backgroundColor: colors.paper } });
