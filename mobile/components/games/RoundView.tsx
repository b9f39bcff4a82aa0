import { describePicture, getScore, ROUND_COUNT, type Game, type Round } from '@leafmark/domain/games';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Row } from '../base/Row';
import { ScrollScreen } from '../base/ScrollScreen';
import { Text } from '../base/Text';
import { GameProgress } from './GameProgress';
import { SUBJECT_PROMPTS } from './labels';
import { OptionButton } from './OptionButton';
import { RoundFeedback } from './RoundFeedback';
import { RoundPreloader } from './RoundPreloader';
import { SubjectImage } from './SubjectImage';

const STATUS_HEIGHT = 110;
const NAME_OPTIONS_HEIGHT = 140;
const FEEDBACK_HEIGHT = 205;
/** The feedback scrolls into view where leaving room for it would give the question less than this. */
const COMFORTABLE_HEIGHTS = { names: 400, pictures: 520 };

/** Sizes the pictures so that the question and all four options fit the window. */
function usePictureHeights(hasPictureOptions: boolean) {
  const { height } = useWindowDimensions();
  const { contentPadding, contentWidth } = useScreenLayout(sizes.sheetWidth);
  const freeHeight = Math.max(
    300,
    height - contentPadding.paddingTop - contentPadding.paddingBottom - STATUS_HEIGHT,
  );
  const comfortableHeight = COMFORTABLE_HEIGHTS[hasPictureOptions ? 'pictures' : 'names'];
  const questionHeight = Math.max(Math.min(freeHeight, comfortableHeight), freeHeight - FEEDBACK_HEIGHT);
  return hasPictureOptions
    ? {
        subjectHeight: Math.min(contentWidth, questionHeight * 0.4),
        optionHeight: Math.min(contentWidth / 2, questionHeight * 0.28),
      }
    : { subjectHeight: Math.min(contentWidth, questionHeight - NAME_OPTIONS_HEIGHT) };
}

interface RoundViewProps {
  title: string;
  game: Game;
  round: Round;
  onChoose: (speciesId: string) => void;
  onContinue: () => void;
}

export function RoundView({ title, game, round, onChoose, onContinue }: RoundViewProps) {
  const { speciesId, subject, optionIds } = round;
  const { fontScale } = useWindowDimensions();
  const hasPictureOptions = subject !== 'foliage';
  const { subjectHeight, optionHeight } = usePictureHeights(hasPictureOptions);
  const choiceId = game.choiceIds[game.roundIndex];
  const isAnswered = choiceId !== undefined;
  const nextRound = game.rounds[game.roundIndex + 1];
  const roundLabel = `Round ${game.roundIndex + 1} of ${ROUND_COUNT}`;
  const pictureLabel = describePicture(speciesId, subject);
  useAnnouncement(`${roundLabel}. ${pictureLabel}`);

  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [round]);

  function getVerdict(optionId: string) {
    if (isAnswered && optionId === speciesId) return 'correct';
    return optionId === choiceId ? 'wrong' : undefined;
  }

  return (
    <ScrollScreen
      title={title}
      maxWidth={sizes.sheetWidth}
      scrollRef={scrollRef}
      footer={isAnswered && <Button label={nextRound ? 'Next' : 'See your score'} onPress={onContinue} />}
    >
      <View style={styles.status}>
        <Row style={styles.counters}>
          <Text variant="eyebrow">{roundLabel}</Text>
          <Text variant="eyebrow">{`Score ${getScore(game)}`}</Text>
        </Row>
        <GameProgress game={game} />
        <Text role="heading" aria-level={2} variant="rowTitle" centered>
          {SUBJECT_PROMPTS[subject]}
        </Text>
      </View>
      <View key={speciesId} testID="game-picture">
        <SubjectImage
          speciesId={speciesId}
          subject={subject}
          size="full"
          label={pictureLabel}
          style={[
            styles.picture,
            { height: subjectHeight, width: subject === 'bark' ? subjectHeight : '100%' },
          ]}
        />
      </View>
      <Row>
        {optionIds.map((optionId) => (
          <View
            key={optionId}
            style={fontScale > 1.3 && !hasPictureOptions ? styles.fullCell : styles.halfCell}
          >
            <OptionButton
              speciesId={optionId}
              pictureHeight={optionHeight}
              isAnswered={isAnswered}
              verdict={getVerdict(optionId)}
              onPress={() => onChoose(optionId)}
            />
          </View>
        ))}
      </Row>
      {isAnswered && (
        <View role="alert" onLayout={() => scrollRef.current?.scrollToEnd()}>
          <RoundFeedback round={round} choiceId={choiceId} />
        </View>
      )}
      {nextRound && <RoundPreloader key={nextRound.speciesId} round={nextRound} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm },
  counters: { justifyContent: 'space-between' },
  picture: { alignSelf: 'center', borderRadius: radii.panel, borderWidth: 1, borderColor: colors.border },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  fullCell: { width: '100%' },
});
