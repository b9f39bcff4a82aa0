import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Actions under the message. */
  children?: ReactNode;
}

export function Notice({ tone, title, message, icon = TONE_ICONS[tone], children }: NoticeProps) {
  const { fill, border, text } = tones[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: fill, borderColor: border }]}>
      <Icon name={icon} color={text} />
      <View style={styles.content}>
        <Text variant="rowTitle" style={{ color: text }}>
          {title}
        </Text>
        {Boolean(message) && <Text variant="note">{message}</Text>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.ms,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  content: { flex: 1, gap: spacing.xs },
});
