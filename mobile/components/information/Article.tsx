import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import type { IconName } from '../base/Icon';
import { InfoSection } from '../base/InfoSection';
import { StatusChip } from '../base/StatusChip';
import { Text } from '../base/Text';

export interface ArticleSection {
  title: string;
  icon: IconName;
  entries: { title: string; text: string; badge?: string }[];
}

export function Article({ sections }: { sections: ArticleSection[] }) {
  return sections.map((section) => (
    <InfoSection key={section.title} title={section.title} icon={section.icon}>
      {section.entries.map(({ title, text, badge }) => (
        <View key={title} style={styles.entry}>
          <Text role="heading" aria-level={3} variant="label">
            {title}
          </Text>
          <Text variant="note">{text}</Text>
          {badge !== undefined && (
            <View style={styles.badge}>
              <StatusChip label={badge} tone="neutral" />
            </View>
          )}
        </View>
      ))}
    </InfoSection>
  ));
}

const styles = StyleSheet.create({
  entry: { gap: spacing.xs, paddingTop: spacing.ms, borderTopWidth: 1, borderTopColor: colors.border },
  badge: { alignItems: 'flex-start' },
});
