import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../../hooks/useCore';
import type { Recognizer } from '../../services/recognizer/types';
import { colors, radii, spacing, surfaces } from '../../styles/tokens';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

/** Sits on the lower edge of the placement frame. */
export function OfflineReadyBadge() {
  const core = useCore();
  return core && <RecognizerBadge recognizer={core.recognizer} />;
}

function RecognizerBadge({ recognizer: { subscribe, getStatus } }: { recognizer: Recognizer }) {
  if (useSyncExternalStore(subscribe, getStatus) !== 'readyOffline') return null;
  return (
    <View style={styles.badge}>
      <Icon name="cellphone-check" size={14} color={colors.onDark} />
      <Text variant="badge" color="onDark" maxFontSizeMultiplier={1.3}>
        Works without signal
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...surfaces.glassDark,
    position: 'absolute',
    bottom: -spacing.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
});
