import { getSpecies } from '@leafmark/domain/catalogue';
import { assessScores, formatScore } from '@leafmark/domain/recognition';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { retryRecognition, selectServerRecognitionStatus, type RecognitionResult } from '../../store';
import { radii, sizes, spacing, tones, type Tone } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

const SERVER_CAPTIONS = {
  recognizing: 'Getting a second opinion…',
  offline: 'Second opinion when you’re online',
  retrying: 'Will retry for a second opinion',
  failed: 'No second opinion yet',
  ready: 'The second opinion added nothing',
  disabled: 'Second opinions are off in Settings',
};

function getLeaderId(result: RecognitionResult): string | undefined {
  const { credibleCount, isOutsideGuide } = assessScores(result);
  return credibleCount > 0 && !isOutsideGuide ? result.candidates[0]?.speciesId : undefined;
}

function describeLeader(result: RecognitionResult): string {
  const { hasNoPlant, isOutsideGuide, credibleCount } = assessScores(result);
  const [leader] = result.candidates;
  if (hasNoPlant) return 'It sees no plant';
  if (isOutsideGuide) return 'May be outside the guide';
  if (!leader || credibleCount === 0) return 'No likely match';
  return `${formatScore(leader.score)} ${getSpecies(leader.speciesId).commonName}`;
}

function describeNewerResult(
  result: RecognitionResult,
  newer: RecognitionResult,
): { title: string; tone: Tone } {
  const isAgreement = getLeaderId(newer) === getLeaderId(result);
  const subject = newer.scoredPhotoCount > result.scoredPhotoCount ? 'Your new photo' : 'Second opinion';
  return isAgreement
    ? { title: `${subject} agrees`, tone: 'success' }
    : { title: `${subject} differs`, tone: 'warning' };
}

interface SecondOpinionProps {
  findId: string;
  result: RecognitionResult;
  newerResult: RecognitionResult | undefined;
  onShow: () => void;
}

/** Always two lines high, so that a newer answer moves no card. */
export function SecondOpinion({ findId, result, newerResult, onShow }: SecondOpinionProps) {
  const dispatch = useAppDispatch();
  const serverStatus = useAppSelector((state) => selectServerRecognitionStatus(state, findId));
  const waitingTitle = result.isFromDevice ? 'Identified on this device' : 'New photo not checked yet';
  const { title, tone } = newerResult
    ? describeNewerResult(result, newerResult)
    : { title: waitingTitle, tone: 'neutral' as const };
  const caption = newerResult ? describeLeader(newerResult) : SERVER_CAPTIONS[serverStatus];
  const { fill, border, text } = tones[tone];
  useAnnouncement(newerResult ? `${title}: ${caption}` : title);

  return (
    <View testID="second-opinion" style={[styles.strip, { backgroundColor: fill, borderColor: border }]}>
      <Icon name={newerResult ? 'cloud-check-outline' : 'cellphone-check'} size={20} color={text} />
      <View accessible aria-live="polite" style={styles.text}>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      </View>
      {newerResult && (
        <Button
          label="Show"
          accessibilityLabel="Show the new matches"
          variant="plain"
          compact
          onPress={onShow}
          style={styles.button}
        />
      )}
      {!newerResult && serverStatus === 'failed' && (
        <Button
          label="Retry"
          variant="plain"
          compact
          onPress={() => void dispatch(retryRecognition(findId))}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.ms,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  // Taller than the button at every text size.
  text: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget + spacing.xs },
  button: { paddingVertical: 0 },
});
