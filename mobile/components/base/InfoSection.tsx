import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, surfaces } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface InfoSectionProps {
  title: string;
  icon?: IconName;
  children: ReactNode;
}

export function InfoSection({ title, icon, children }: InfoSectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        {icon && <Icon name={icon} size={20} />}
        <Text role="heading" aria-level={2} variant="rowTitle" style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { ...surfaces.tinted, gap: spacing.ms, padding: spacing.md, borderRadius: radii.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
