import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, surfaces, tones } from '../../styles/tokens';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

interface Example {
  source: ImageProps['source'];
  caption: string;
}

function ExamplePicture({ source, caption, isGood }: Example & { isGood: boolean }) {
  const tone = isGood ? tones.success : tones.error;
  return (
    <View
      accessible
      role="img"
      aria-label={`${isGood ? 'Good' : 'Bad'} example: ${caption}`}
      style={styles.fill}
    >
      <Image source={source} accessibilityLabel="" style={[styles.picture, { borderColor: tone.border }]} />
      <View style={styles.caption}>
        <Icon name={isGood ? 'check-circle' : 'close-circle'} size={18} color={tone.text} />
        <Text variant="chip" style={[styles.fill, { color: tone.text }]}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

interface PhotoTipProps {
  title: string;
  text: string;
  good: Example;
  bad: Example;
}

export function PhotoTip({ title, text, good, bad }: PhotoTipProps) {
  return (
    <View style={styles.card}>
      <View>
        <Text role="heading" aria-level={3} variant="rowTitle">
          {title}
        </Text>
        <Text variant="note">{text}</Text>
      </View>
      <View style={styles.examples}>
        <ExamplePicture {...good} isGood />
        <ExamplePicture {...bad} isGood={false} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.outlined, gap: spacing.ms, padding: spacing.md, borderRadius: radii.card },
  examples: { flexDirection: 'row', gap: spacing.ms },
  fill: { flex: 1 },
  picture: { aspectRatio: 1, borderWidth: 2, borderRadius: radii.control, backgroundColor: colors.paper },
  caption: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.sm },
});
