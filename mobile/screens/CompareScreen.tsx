import { getSpecies, isPoisonous, isSpeciesId } from '@leafmark/domain/catalogue';
import { compareSpecies } from '@leafmark/domain/compare';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { NotFoundScreen } from '../components/base/NotFoundScreen';
import { Screen } from '../components/base/Screen';
import { Columns } from '../components/compare/Columns';
import { ComparisonSummary, HabitatComparison } from '../components/compare/ComparisonSummary';
import { PartSection } from '../components/compare/PartSection';
import { SpeciesLinks } from '../components/compare/SpeciesLinks';
import { SpeciesSelectors } from '../components/compare/SpeciesSelectors';
import { SpeciesWarning } from '../components/guide/SpeciesWarning';
import { PhotoHero } from '../components/identify/PhotoHero';
import { ChooseSpeciesButton } from '../components/identify/ChooseSpeciesButton';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useAppSelector } from '../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';
import { selectCandidates, selectFindById } from '../store';
import { spacing } from '../styles/tokens';

/** Of the window's height. */
const PHOTO_HEIGHT_RATIO = 0.2;

export function CompareScreen({ navigation, route }: StackScreenProps<'Compare'>) {
  const { firstSpeciesId, secondSpeciesId, findId } = route.params;
  const speciesIds = [firstSpeciesId, secondSpeciesId] as const;
  const find = useAppSelector((state) => (findId === undefined ? undefined : selectFindById(state, findId)));
  const candidates = useAppSelector((state) => find && selectCandidates(state, find.id));
  const { paddingTop, paddingBottom, paddingHorizontal } = useScreenLayout().contentPadding;
  const { height } = useWindowDimensions();

  if (!speciesIds.every(isSpeciesId))
    return (
      <NotFoundScreen
        title="These trees aren’t both in the guide"
        message="Check the link, or search for each tree by name."
      />
    );

  return (
    <Screen title="Compare">
      <View style={[styles.fixedBar, { paddingTop: paddingTop - spacing.sm, paddingHorizontal }]}>
        {find?.photoLocalUri !== undefined && <PhotoHero find={find} height={height * PHOTO_HEIGHT_RATIO} />}
        <SpeciesSelectors
          speciesIds={speciesIds}
          candidates={candidates}
          onChange={([firstId, secondId]) =>
            navigation.setParams({ firstSpeciesId: firstId, secondSpeciesId: secondId })
          }
        />
      </View>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingHorizontal }, !find && { paddingBottom }]}
      >
        <SpeciesLinks speciesIds={speciesIds} findId={find?.id} />
        <ComparisonSummary speciesIds={speciesIds} />
        {[...new Set(speciesIds)]
          .map(getSpecies)
          .filter(isPoisonous)
          .map((species) => (
            <SpeciesWarning key={species.id} species={species} showsName />
          ))}
        {compareSpecies(speciesIds).map((comparison) => (
          <PartSection key={comparison.parts[0]} speciesIds={speciesIds} comparison={comparison} />
        ))}
        <HabitatComparison speciesIds={speciesIds} />
      </ScrollView>
      {find && (
        <View style={[styles.fixedBar, { paddingBottom, paddingHorizontal }]}>
          <Columns
            renderColumn={(index) => <ChooseSpeciesButton findId={find.id} speciesId={speciesIds[index]} />}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fixedBar: { gap: spacing.sm, paddingVertical: spacing.sm },
  content: { gap: spacing.ms },
});
