import { QUESTIONS, type QuestionId } from '@leafmark/domain/key';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { colors, diagramColors, radii, spacing } from '../../styles/tokens';
import { Row } from '../base/Row';
import { SpringPressable } from '../base/SpringPressable';
import { Text } from '../base/Text';
import { drawDiagram } from './diagrams/drawDiagram';

const MAX_COLUMN_COUNT = 5;
const MIN_TILE_WIDTH = 96;
const MAX_TILE_WIDTH = 200;
const MAX_DIAGRAM_SIZE = 124;

interface AnswerGridProps {
  questionId: QuestionId;
  onAnswer: (answerId: string) => void;
}

export function AnswerGrid({ questionId, onAnswer }: AnswerGridProps) {
  const { contentWidth } = useScreenLayout();
  const { fontScale } = useWindowDimensions();
  const answers = Object.entries(QUESTIONS[questionId].answers);
  const fittingColumnCount = Math.floor(contentWidth / (MIN_TILE_WIDTH * Math.max(1, fontScale * 0.85)));
  const maxColumnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingColumnCount));
  const columnCount = Math.ceil(answers.length / Math.ceil(answers.length / maxColumnCount));
  const tileWidth = Math.min(
    MAX_TILE_WIDTH,
    Math.floor((contentWidth + spacing.sm) / columnCount - spacing.sm),
  );
  const diagramSize = Math.min(MAX_DIAGRAM_SIZE, tileWidth - spacing.md);

  return (
    <Row style={styles.grid}>
      {answers.map(([answerId, label]) => (
        <SpringPressable
          key={answerId}
          testID="key-answer"
          aria-label={label}
          onPress={() => onAnswer(answerId)}
          style={[styles.tile, { width: tileWidth }]}
        >
          <Svg aria-hidden viewBox="0 0 100 100" width={diagramSize} height={diagramSize}>
            {drawDiagram(questionId, answerId).map(
              ({ path, fill, stroke, strokeWidth, transform }, index) => (
                <Path
                  key={index}
                  d={path}
                  fill={fill ? diagramColors[fill] : 'none'}
                  stroke={stroke ? diagramColors[stroke] : 'none'}
                  strokeWidth={strokeWidth}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                  transform={transform}
                />
              ),
            )}
          </Svg>
          <Text variant="label" centered>
            {label}
          </Text>
        </SpringPressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { justifyContent: 'center' },
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.paper,
  },
});
