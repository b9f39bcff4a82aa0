import { StyleSheet, View } from 'react-native';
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
  return (
    <View style={styles.panel}>
      <IconBadge name={icon} />
      <Text role="heading" aria-level={2} variant="subtitle" centered>
        {title}
      </Text>
      <Text color="textMuted" centered>
        {message}
      </Text>
      {action && <Button {...action} />}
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
});
