import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { radii, spacing, surfaces } from '../../styles/tokens';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const isShort = useIsShortWindow();
  return (
    <View style={[styles.panel, isShort && styles.shortPanel]}>
      <IconBadge name={icon} />
      <Text role="heading" aria-level={2} variant="subtitle" centered>
        {title}
      </Text>
      <Text color="textMuted" centered>
        {message}
      </Text>
      {action && <Button compact={isShort} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...surfaces.tinted,
    alignItems: 'center',
    gap: spacing.ms,
    padding: spacing.lg,
    borderRadius: radii.panel,
  },
  shortPanel: { gap: spacing.sm, padding: spacing.md },
});
