import { hasPosition, type Find } from '@leafmark/domain/finds';
import { isApproximateFix } from '@leafmark/domain/location';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectPositionRequestStatus, type PositionRequestStatus } from '../../store';
import { radii, spacing, surfaces, tones } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { AddPinSheet } from './AddPinSheet';

function describeProblem(find: Find, status: PositionRequestStatus | undefined): string | undefined {
  if (find.positionSource || status === 'locating') return undefined;
  if (status === 'approximate' || isApproximateFix(find)) return 'Your position is approximate';
  if (hasPosition(find)) return undefined;
  if (status === undefined) return 'No location';
  return status === 'denied' ? 'Location is off' : 'Couldn’t find your position';
}

function PromptBar({ problem, onAddPin }: { problem: string; onAddPin: () => void }) {
  useAnnouncement(problem);
  return (
    <View style={styles.bar}>
      <Icon name="map-marker-off-outline" size={18} color={tones.warning.text} />
      <Text variant="caption" color="text" maxFontSizeMultiplier={1.3} style={styles.text}>
        {problem}
      </Text>
      <Button label="Add a pin" variant="plain" compact onPress={onAddPin} />
    </View>
  );
}

/** Lies over the foot of the photo, so that a fix that fails late moves nothing. */
export function PositionPrompt({ find }: { find: Find }) {
  const status = useAppSelector((state) => selectPositionRequestStatus(state, find.id));
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const problem = describeProblem(find, status);
  return (
    <>
      <View aria-live="polite" style={styles.anchor}>
        {problem !== undefined && <PromptBar problem={problem} onAddPin={() => setIsEditorOpen(true)} />}
      </View>
      {isEditorOpen && <AddPinSheet find={find} onClose={() => setIsEditorOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: -spacing.sm,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  bar: {
    ...surfaces.outlined,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.ms,
    borderRadius: radii.pill,
  },
  text: { flexShrink: 1 },
});
