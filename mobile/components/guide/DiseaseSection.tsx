import type { Species } from '@leafmark/domain/catalogue';
import { getDiseases, REPORTING_URLS } from '@leafmark/domain/guide';
import { StyleSheet, View } from 'react-native';
import { spacing, tones } from '../../styles/tokens';
import { InfoSection } from '../base/InfoSection';
import { Text } from '../base/Text';
import { LinkButton } from './LinkButton';

export function DiseaseSection({ species }: { species: Species }) {
  const diseases = getDiseases(species);
  if (diseases.length === 0) return null;

  return (
    <InfoSection title="Diseases and pests" icon="bug-outline">
      {diseases.map(({ name, signs, precaution }) => (
        <View key={name} style={styles.disease}>
          <Text role="heading" aria-level={3} variant="bodyStrong">
            {name}
          </Text>
          <Text>{signs}</Text>
          {precaution !== undefined && (
            <Text variant="label" style={styles.precaution}>
              {precaution}
            </Text>
          )}
        </View>
      ))}
      <Text variant="note" color="textMuted">
        Seen these signs? Photograph the whole tree and the damage, and note where it is. Report it to
        TreeAlert in England, Scotland and Wales, or to DAERA in Northern Ireland. Saving a find doesn’t
        report it.
      </Text>
      <LinkButton label="Report to TreeAlert" url={REPORTING_URLS.greatBritain} />
      <LinkButton label="Northern Ireland: DAERA" url={REPORTING_URLS.northernIreland} />
    </InfoSection>
  );
}

const styles = StyleSheet.create({
  disease: { gap: spacing.xs },
  precaution: { color: tones.warning.text },
});
