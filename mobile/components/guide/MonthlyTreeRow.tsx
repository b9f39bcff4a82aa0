import { getGuideEntry, type MonthlyTree } from '@leafmark/domain/guide';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { ListRow } from '../base/ListRow';
import { Text } from '../base/Text';
import { PoisonMark } from './PoisonMark';
import { SpeciesImage } from './SpeciesImage';

export function MonthlyTreeRow({ tree: { species, part, feature } }: { tree: MonthlyTree }) {
  const navigation = useNavigation();
  return (
    <ListRow
      testID="monthly-tree"
      title={species.commonName}
      leading={<SpeciesImage speciesId={species.id} part={part} style={styles.plate} />}
      onPress={() => navigation.navigate('SpeciesDetail', { speciesId: species.id, part })}
    >
      <View style={styles.lines}>
        <PoisonMark speciesId={species.id} />
        <Text variant="note">{feature}</Text>
        <Text variant="caption">{getGuideEntry(species.id).habitat}</Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  plate: { width: 120, height: 120 },
  lines: { gap: spacing.xs, paddingTop: spacing.xs },
});
