import { getSpecies } from '@leafmark/domain/catalogue';
import { getGuideEntry } from '@leafmark/domain/guide';
import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { Button } from '../base/Button';
import { InfoSection } from '../base/InfoSection';
import { Text } from '../base/Text';
import { SpeciesRow } from './SpeciesRow';

export function LookAlikes({ speciesId, findId }: { speciesId: string; findId?: string }) {
  const navigation = useNavigation();
  const findParams = findId === undefined ? {} : { findId };
  const openSpecies = (otherId: string) =>
    navigation.dispatch(StackActions.push('SpeciesDetail', { speciesId: otherId, ...findParams }));

  return (
    <InfoSection title="Look-alikes" icon="compare-horizontal">
      {getGuideEntry(speciesId).lookAlikes.map((lookAlike, index) => {
        const other = getSpecies(lookAlike.speciesId);
        return (
          <View key={other.id} style={[styles.lookAlike, index > 0 && styles.divided]}>
            <SpeciesRow species={other} onSelect={openSpecies} />
            <Text variant="note">{lookAlike.difference}</Text>
            <Button
              label="Compare"
              accessibilityLabel={`Compare with ${other.commonName}`}
              variant="secondary"
              compact
              onPress={() =>
                navigation.navigate('Compare', {
                  firstSpeciesId: speciesId,
                  secondSpeciesId: other.id,
                  ...findParams,
                })
              }
            />
          </View>
        );
      })}
    </InfoSection>
  );
}

const styles = StyleSheet.create({
  lookAlike: { gap: spacing.sm, marginBottom: spacing.xs },
  divided: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.borderStrong },
});
