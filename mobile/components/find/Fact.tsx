import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';

export function Fact({ icon, title, detail }: { icon: IconName; title: string; detail: string }) {
  return (
    <View accessible style={styles.fact}>
      <Icon name={icon} />
      <View style={styles.text}>
        <Text variant="bodyStrong" selectable>
          {title}
        </Text>
        <Text variant="caption" selectable>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  text: { flex: 1 },
});
