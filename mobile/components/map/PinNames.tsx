import type { LocatedFind } from '@leafmark/domain/finds';
import { StyleSheet, View } from 'react-native';
import type { Point } from 'react-native-maps';
import { colors } from '../../styles/tokens';
import { Text } from '../base/Text';
import { getFindTitle } from '../find/labels';

const NAME_WIDTH = 88;
const NAME_OFFSET_Y = 14;

interface PinNamesProps {
  finds: readonly LocatedFind[];
  /** The screen positions of the pins to name, by Find id. */
  points: ReadonlyMap<string, Point>;
}

/** Names the pins of the Google map, whose markers are fixed images. */
export function PinNames({ finds, points }: PinNamesProps) {
  return finds.map((find) => {
    const point = points.get(find.id);
    if (!point) return null;
    const position = { left: point.x - NAME_WIDTH / 2, top: point.y + NAME_OFFSET_Y };
    return (
      <View key={find.id} aria-hidden style={[styles.name, position]}>
        <Text variant="badge" centered numberOfLines={3} style={styles.text}>
          {[getFindTitle(find), find.label].filter(Boolean).join('\n')}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  name: { position: 'absolute', width: NAME_WIDTH, alignItems: 'center', pointerEvents: 'none' },
  text: { paddingHorizontal: 3, borderRadius: 4, backgroundColor: colors.glassCard },
});
