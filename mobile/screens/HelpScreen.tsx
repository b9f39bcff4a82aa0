import { StyleSheet, View } from 'react-native';
import { ScrollScreen } from '../components/base/ScrollScreen';
import { Text } from '../components/base/Text';
import { PHOTO_TIPS, QUESTIONS } from '../components/information/help';
import { PhotoTip } from '../components/information/PhotoTip';
import { QuestionRow } from '../components/information/QuestionRow';
import { SupportRow } from '../components/settings/SupportRow';
import { spacing } from '../styles/tokens';

export function HelpScreen() {
  return (
    <ScrollScreen title="Help">
      <Text role="heading" aria-level={2} variant="subtitle">
        How to photograph a leaf
      </Text>
      {PHOTO_TIPS.map((tip) => (
        <PhotoTip key={tip.title} {...tip} />
      ))}
      <Text role="heading" aria-level={2} variant="subtitle">
        Common questions
      </Text>
      <View style={styles.questions}>
        {QUESTIONS.map((entry) => (
          <QuestionRow key={entry.question} {...entry} />
        ))}
      </View>
      <SupportRow />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ questions: { gap: spacing.sm } });
