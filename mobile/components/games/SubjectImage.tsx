import type { Subject } from '@leafmark/domain/games';
import type { ComponentProps } from 'react';
import { LEAFLESS_FRUIT_ASSETS } from '../../assets/games';
import { PlateImage, SpeciesImage } from '../guide/SpeciesImage';

type SubjectImageProps = Omit<ComponentProps<typeof SpeciesImage>, 'part'> & { subject: Subject };

export function SubjectImage({ subject, ...imageProps }: SubjectImageProps) {
  if (subject !== 'fruit')
    return <SpeciesImage {...imageProps} part={subject === 'bark' ? 'bark' : undefined} />;

  // The guide's fruit plates include leaves, which would reveal the answer.
  return (
    <PlateImage
      source={LEAFLESS_FRUIT_ASSETS[imageProps.speciesId]}
      label={imageProps.label}
      style={imageProps.style}
    />
  );
}
