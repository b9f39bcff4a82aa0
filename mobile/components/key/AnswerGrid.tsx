import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { colors, radii, spacing } from '../../styles/tokens';
import { SpringPressable } from '../base/SpringPressable';
import { Text } from '../base/Text';
import { Diagram } from './Diagram';
import type { Shape } from './diagrams/shapes';

const MAX_COLUMN_COUNT = 5;
const MIN_TILE_WIDTH = 96;
const MAX_TILE_WIDTH = 200;
const MAX_DIAGRAM_SIZE = 124;

interface AnswerGridProps<AnswerId extends string> {
  answers: (readonly [answerId: AnswerId, label: string])[];
  drawAnswer: (answerId: AnswerId) => Shape[];
  onAnswer: (answerId: AnswerId) => void;
}

export function AnswerGrid<AnswerId extends string>({
  answers,
  drawAnswer,
  onAnswer,
}: AnswerGridProps<AnswerId>) {
  const diagrams = answers.map(([answerId]) => drawAnswer(answerId));
  const screenLayout = useScreenLayout();
  // Inside a card the grid is narrower than the screen's content. A covered screen measures 0.
  const [contentWidth, setContentWidth] = useState(screenLayout.contentWidth);
  const { fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(contentWidth / (MIN_TILE_WIDTH * Math.max(1, fontScale * 0.85)));
  const maxColumnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingColumnCount));
  const columnCount = Math.ceil(answers.length / Math.ceil(answers.length / maxColumnCount));
  const tileWidth = Math.min(
    MAX_TILE_WIDTH,
    Math.floor((contentWidth + spacing.sm) / columnCount - spacing.sm),
  );
  const diagramSize = Math.min(MAX_DIAGRAM_SIZE, tileWidth - spacing.md);

  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent }) => setContentWidth(nativeEvent.layout.width || contentWidth)}
    >
      {answers.map(([answerId, label], index) => (
        <SpringPressable
          key={answerId}
          testID="key-answer"
          aria-label={label}
          onPress={() => onAnswer(answerId)}
          style={[styles.tile, { width: tileWidth }]}
        >
          <Diagram shapes={diagrams[index]!} size={diagramSize} />
          <Text variant="label" centered>
            {label}
          </Text>
        </SpringPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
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
