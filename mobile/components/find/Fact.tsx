import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';

interface FactProps {
  icon: IconName;
  title: string;
  detail: string;
  action?: ReactNode;
}

export function Fact({ icon, title, detail, action }: FactProps) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} />
      <View accessible style={styles.text}>
        <Text variant="bodyStrong" selectable>
          {title}
        </Text>
        <Text variant="caption" selectable>
          {detail}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  text: { flex: 1 },
});
