import { getSpecies } from '@leafmark/domain/catalogue';
import type { Pair } from '@leafmark/domain/compare';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Button } from '../base/Button';
import { Columns } from './Columns';

export function SpeciesLinks({ speciesIds, findId }: { speciesIds: Pair<string>; findId?: string }) {
  const navigation = useNavigation();
  const findParams = findId === undefined ? {} : { findId };
  return (
    <Columns
      renderColumn={(index) => (
        <Button
          label="Guide page"
          accessibilityLabel={`Guide page for ${getSpecies(speciesIds[index]).commonName}`}
          icon="book-open-variant"
          variant="secondary"
          compact
          onPress={() =>
            navigation.dispatch(
              StackActions.push('SpeciesDetail', { speciesId: speciesIds[index], ...findParams }),
            )
          }
        />
      )}
    />
  );
}
