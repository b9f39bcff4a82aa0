import type { Round } from '@leafmark/domain/games';
import { StyleSheet, View } from 'react-native';
import { SpeciesImage } from '../guide/SpeciesImage';
import { SubjectImage } from './SubjectImage';

/** Loads a round's pictures out of sight. `Image.prefetch` takes URLs, which bundled assets lack on a phone. */
export function RoundPreloader({ round: { speciesId, subject, optionIds } }: { round: Round }) {
  return (
    <View aria-hidden testID="round-preloader" style={styles.hidden}>
      <SubjectImage speciesId={speciesId} subject={subject} size="full" style={StyleSheet.absoluteFill} />
      {subject !== 'foliage' &&
        optionIds.map((id) => <SpeciesImage key={id} speciesId={id} style={StyleSheet.absoluteFill} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', top: 0, width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
