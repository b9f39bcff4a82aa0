import { ActivityIndicator, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { colors, radii, sizes, spacing, surfaces } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Icon } from '../base/Icon';
import { SpringPressable } from '../base/SpringPressable';
import { Text } from '../base/Text';

const ACTIONS = [
  { action: 'export', label: 'Export', icon: 'tray-arrow-down', color: 'primaryDark' },
  { action: 'share', label: 'Share', icon: 'flask-outline', color: 'primaryDark' },
  { action: 'move', label: 'Move', icon: 'map-marker-radius-outline', color: 'primaryDark' },
  { action: 'delete', label: 'Delete', icon: 'trash-can-outline', color: 'destructive' },
] as const;

export type SelectionAction = (typeof ACTIONS)[number]['action'];

export interface SelectionBarProps {
  selectedCount: number;
  isAllSelected: boolean;
  isBusy: boolean;
  onToggleAll: () => void;
  onAction: (action: SelectionAction) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Floats above the tab bar. */
export function SelectionBar({
  selectedCount,
  isAllSelected,
  isBusy,
  onToggleAll,
  onAction,
  onLayout,
}: SelectionBarProps) {
  const { paddingBottom, paddingHorizontal } = useScreenLayout(sizes.sheetWidth).contentPadding;
  const isDisabled = selectedCount === 0 || isBusy;
  return (
    <View
      onLayout={onLayout}
      style={[
        styles.bar,
        { bottom: paddingBottom - spacing.sm, left: paddingHorizontal, right: paddingHorizontal },
      ]}
    >
      <View style={styles.row}>
        <Text aria-live="polite" variant="rowTitle" maxFontSizeMultiplier={1.4} style={styles.count}>
          {isBusy ? 'Working…' : `${selectedCount} selected`}
        </Text>
        {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
        <Button
          label={isAllSelected ? 'Select none' : 'Select all'}
          variant="plain"
          compact
          disabled={isBusy}
          onPress={onToggleAll}
        />
      </View>
      <View style={styles.row}>
        {ACTIONS.map(({ action, label, icon, color }) => (
          <SpringPressable
            key={action}
            aria-label={`${label} selected finds`}
            disabled={isDisabled}
            onPress={() => onAction(action)}
            style={[styles.action, action === 'delete' && styles.destructive, isDisabled && styles.disabled]}
          >
            <Icon name={icon} color={colors[color]} />
            <Text variant="chip" color={color} maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </SpringPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...surfaces.glassBar,
    position: 'absolute',
    padding: spacing.sm,
    paddingTop: 0,
    borderRadius: radii.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  count: { flex: 1, paddingLeft: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
  destructive: { backgroundColor: colors.destructiveSurface },
  disabled: { opacity: 0.5 },
});
