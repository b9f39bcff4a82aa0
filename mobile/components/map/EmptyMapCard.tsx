import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { sizes } from '../../styles/tokens';
import { Button } from '../base/Button';
import { GlassCard } from '../base/GlassCard';
import { Text } from '../base/Text';

/** `hasFinds` is true if there are Finds, but none with a position. */
export function EmptyMapCard({ hasFinds }: { hasFinds: boolean }) {
  const navigation = useNavigation();
  return (
    <GlassCard style={styles.card}>
      <Text variant="rowTitle" centered>
        Your identified trees will appear here
      </Text>
      {hasFinds && (
        <Text variant="note" centered>
          None of your finds has a location yet. Open one to add its pin.
        </Text>
      )}
      <Button
        label={hasFinds ? 'Open your collection' : 'Identify a tree'}
        compact
        onPress={() => navigation.navigate('Tabs', { screen: hasFinds ? 'Collection' : 'Identify' })}
      />
    </GlassCard>
  );
}

const styles = StyleSheet.create({ card: { width: '100%', maxWidth: sizes.sheetWidth } });
