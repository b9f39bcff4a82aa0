import type { Subject } from '@leafmark/domain/games';
import { Image } from 'expo-image';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { LEAFLESS_FRUIT_ASSETS } from '../../assets/games';
import { colors, radii } from '../../styles/tokens';
import { SpeciesImage } from '../guide/SpeciesImage';

type SubjectImageProps = Omit<ComponentProps<typeof SpeciesImage>, 'part'> & { subject: Subject };

export function SubjectImage({ subject, ...imageProps }: SubjectImageProps) {
  if (subject !== 'fruit')
    return <SpeciesImage {...imageProps} part={subject === 'bark' ? 'bark' : undefined} />;

  // The guide's fruit plates include leaves, which would reveal the answer.
  const { speciesId, label = '', style } = imageProps;
  return (
    <Image
      source={LEAFLESS_FRUIT_ASSETS[speciesId]}
      contentFit="contain"
      accessible={label !== ''}
      accessibilityLabel={label}
      draggable={false}
      style={[styles.plate, style]}
    />
  );
}

const styles = StyleSheet.create({ plate: { borderRadius: radii.row, backgroundColor: colors.paper } });
