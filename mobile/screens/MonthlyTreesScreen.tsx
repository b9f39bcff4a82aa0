import { StackActions, useNavigation } from '@react-navigation/native';
import { EmptyState } from '../components/base/EmptyState';
import { ScrollScreen } from '../components/base/ScrollScreen';
import { Text } from '../components/base/Text';
import { MonthlyTreeRow } from '../components/guide/MonthlyTreeRow';
import { useMonthlyTrees } from '../hooks/useMonthlyTrees';

export function MonthlyTreesScreen() {
  const navigation = useNavigation();
  const { monthName, trees } = useMonthlyTrees();

  return (
    <ScrollScreen title="Look for this month">
      {trees.length === 0 ? (
        <EmptyState
          icon="trophy"
          title={`You’ve found all of ${monthName}’s trees`}
          message="Come back next month, or pick another tree from the guide."
          action={{
            label: 'Open the guide',
            onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Guide' })),
          }}
        />
      ) : (
        <Text color="textMuted">{`Trees that stand out in ${monthName}, and aren’t in your collection yet.`}</Text>
      )}
      {trees.map((tree) => (
        <MonthlyTreeRow key={tree.species.id} tree={tree} />
      ))}
    </ScrollScreen>
  );
}
