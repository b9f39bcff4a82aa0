import { formatCaptureTime, type Find } from '@leafmark/domain/finds';
import { formatGirth } from '@leafmark/domain/trees';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { colors, radii, spacing, surfaces, typography } from '../../styles/tokens';
import { Text } from '../base/Text';

const PLOT_HEIGHT = 112;
/** Half a line of text, so that each grid line meets the middle of its label. */
const PLOT_INSET = typography.caption.lineHeight / 2;

/** Maps `min` to `PLOT_INSET` and `max` to that far before `length`. An empty range maps to the middle. */
function createScale(min: number, max: number, length: number): (value: number) => number {
  return (value) =>
    PLOT_INSET + (max === min ? 0.5 : (value - min) / (max - min)) * (length - 2 * PLOT_INSET);
}

function describeChange(changeCm: number): string {
  if (Math.abs(changeCm) < 0.05) return 'No change';
  return `${changeCm > 0 ? 'Up' : 'Down'} ${formatGirth(Math.abs(changeCm))}`;
}

/** `visits` are newest first. Renders nothing unless two have a girth and a date. */
export function GirthPlot({ visits }: { visits: readonly Find[] }) {
  const [width, setWidth] = useState(0);
  const points = visits.flatMap(({ girthCm, isDateUnknown, ...date }) =>
    girthCm === undefined || isDateUnknown
      ? []
      : { girthCm, timeMs: Date.parse(date.createdAt), day: formatCaptureTime(date, 'D MMM YYYY') },
  );
  const [newest, oldest] = [points[0], points.at(-1)];
  if (!newest || !oldest || newest === oldest) return null;

  const girths = points.map(({ girthCm }) => girthCm);
  const [maxGirth, minGirth] = [Math.max(...girths), Math.min(...girths)];
  const ticks = [...new Set([maxGirth, minGirth])];
  const toX = createScale(oldest.timeMs, newest.timeMs, width);
  const toY = createScale(maxGirth, minGirth, PLOT_HEIGHT);
  const description = points.map(({ girthCm, day }) => `${formatGirth(girthCm)} on ${day}`).join(', ');

  return (
    <View accessible role="img" aria-label={`Girth: ${description}`} style={styles.card}>
      <View>
        <Text variant="bodyStrong">{`Girth ${formatGirth(newest.girthCm)}`}</Text>
        <Text variant="caption">{`${describeChange(newest.girthCm - oldest.girthCm)} since ${oldest.day}`}</Text>
      </View>
      <View style={styles.chart}>
        <View style={[styles.ticks, ticks.length === 1 && styles.singleTick]}>
          {ticks.map((girthCm) => (
            <Text key={girthCm} variant="caption">
              {formatGirth(girthCm)}
            </Text>
          ))}
        </View>
        <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width="100%" height={PLOT_HEIGHT}>
            {ticks.map((girthCm) => (
              <Line
                key={girthCm}
                x1={0}
                x2={width}
                y1={toY(girthCm)}
                y2={toY(girthCm)}
                stroke={colors.border}
              />
            ))}
            {width > 0 && (
              <>
                <Polyline
                  points={points.map(({ timeMs, girthCm }) => `${toX(timeMs)},${toY(girthCm)}`).join(' ')}
                  fill="none"
                  stroke={colors.primary}
                  strokeWidth={2}
                />
                {points.map(({ timeMs, girthCm }, index) => (
                  <Circle key={index} cx={toX(timeMs)} cy={toY(girthCm)} r={4.5} fill={colors.primary} />
                ))}
              </>
            )}
          </Svg>
          <View style={styles.days}>
            <Text variant="caption">{oldest.day}</Text>
            <Text variant="caption">{newest.day}</Text>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.outlined, gap: spacing.sm, padding: spacing.ms, borderRadius: radii.row },
  chart: { flexDirection: 'row', gap: spacing.sm },
  ticks: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  singleTick: { justifyContent: 'center' },
  plot: { flex: 1 },
  days: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
