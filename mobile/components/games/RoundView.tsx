import { describePicture, getScore, ROUND_COUNT, type Game, type Round } from '@leafmark/domain/games';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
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

/** Fractions of the window's height. Below these the pictures take the free space, so feedback never hides them. */
const MAX_HEIGHT_RATIOS = { foliageSubject: 0.34, partSubject: 0.25, optionRow: 0.18 };
const MIN_PICTURE_HEIGHT = 64;

interface RoundViewProps {
  title: string;
  game: Game;
  round: Round;
  onChoose: (speciesId: string) => void;
  onContinue: () => void;
}

export function RoundView({ title, game, round, onChoose, onContinue }: RoundViewProps) {
  const { speciesId, subject, optionIds } = round;
  const { fontScale, height } = useWindowDimensions();
  const isShort = useIsShortWindow();
  const hasPictureOptions = subject !== 'foliage';
  const maxSubjectHeight = height * MAX_HEIGHT_RATIOS[hasPictureOptions ? 'partSubject' : 'foliageSubject'];
  const optionRows =
    fontScale > 1.3 && !hasPictureOptions
      ? optionIds.map((id) => [id])
      : [optionIds.slice(0, 2), optionIds.slice(2)];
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
      footer={
        isAnswered && (
          <Button label={nextRound ? 'Next' : 'See your score'} compact={isShort} onPress={onContinue} />
        )
      }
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
      <View key={speciesId} style={styles.question}>
        <View testID="game-picture" style={[styles.subject, { maxHeight: maxSubjectHeight }]}>
          <View style={StyleSheet.absoluteFill}>
            <SubjectImage
              speciesId={speciesId}
              subject={subject}
              size="full"
              label={pictureLabel}
              style={[styles.picture, subject === 'bark' ? styles.squarePicture : styles.widePicture]}
            />
          </View>
        </View>
        {optionRows.map((rowIds) => (
          <View
            key={rowIds[0]}
            style={[
              styles.optionRow,
              hasPictureOptions && { flexGrow: 2, maxHeight: height * MAX_HEIGHT_RATIOS.optionRow },
            ]}
          >
            {rowIds.map((optionId) => (
              <View key={optionId} style={styles.cell}>
                <OptionButton
                  speciesId={optionId}
                  isPicture={hasPictureOptions}
                  isAnswered={isAnswered}
                  verdict={getVerdict(optionId)}
                  onPress={() => onChoose(optionId)}
                />
              </View>
            ))}
          </View>
        ))}
        {isAnswered && (
          <View role="alert">
            <RoundFeedback round={round} choiceId={choiceId} />
          </View>
        )}
      </View>
      {nextRound && <RoundPreloader key={nextRound.speciesId} round={nextRound} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm },
  counters: { justifyContent: 'space-between' },
  question: { flexGrow: 1, gap: spacing.sm },
  subject: { flexGrow: 3, flexBasis: MIN_PICTURE_HEIGHT },
  picture: {
    height: '100%',
    alignSelf: 'center',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
  },
  squarePicture: { aspectRatio: 1 },
  widePicture: { width: '100%' },
  optionRow: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
