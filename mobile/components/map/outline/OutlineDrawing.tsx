import { getGridSquares } from '@leafmark/domain/grid';
import type { Bounds } from '@leafmark/domain/map';
import type { WebMercatorViewport } from '@math.gl/web-mercator';
import { bboxClip } from '@turf/bbox-clip';
import { Fragment, memo } from 'react';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { colors, fonts, mapColors } from '../../../styles/tokens';
import { getGridSize, OUTLINE_LAYERS } from './layers';
import { getVisibleTowns } from './towns';
import { getViewportBounds, getZoomLevel, projectPoint } from './viewport';

function clipLines(lines: number[][][], isClosed: boolean, { west, south, east, north }: Bounds) {
  const geometry = isClosed
    ? { type: 'Polygon' as const, coordinates: lines }
    : { type: 'MultiLineString' as const, coordinates: lines };
  const clipped = bboxClip(geometry, [west, south, east, north]).geometry;
  return (clipped.type === 'LineString' ? [clipped.coordinates] : clipped.coordinates) as number[][][];
}

function createPathData(viewport: WebMercatorViewport, lines: number[][][]): string {
  const formatPoint = ([lng = 0, lat = 0]: number[]) => {
    const { x, y } = projectPoint(viewport, { lat, lng });
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return lines.map((line) => `M${line.map(formatPoint).join('L')}`).join('');
}

/** The land, grid and towns that lie in `viewport`. */
export const OutlineDrawing = memo(function OutlineDrawing({ viewport }: { viewport: WebMercatorViewport }) {
  const bounds = getViewportBounds(viewport);
  const zoom = getZoomLevel(viewport);
  const gridSize = getGridSize(zoom);
  const squares = gridSize ? getGridSquares(bounds, gridSize) : [];
  const gridLines = squares.map(({ northWest, southWest, southEast }) =>
    [northWest, southWest, southEast].map(({ lng, lat }) => [lng, lat]),
  );

  return (
    <Svg aria-hidden width={viewport.width} height={viewport.height}>
      {OUTLINE_LAYERS.map(({ lines, fill, ...strokeProps }, index) => (
        <Path
          key={index}
          d={createPathData(viewport, clipLines(lines, fill !== undefined, bounds))}
          fill={fill ?? 'none'}
          strokeLinejoin="round"
          {...strokeProps}
        />
      ))}
      <Path d={createPathData(viewport, gridLines)} fill="none" stroke={mapColors.grid} />
      {squares.map(({ text, southWest }) => (
        <SvgText
          key={text}
          {...projectPoint(viewport, southWest)}
          dx={4}
          dy={-5}
          fontFamily={fonts.regular}
          fontSize={10}
          fill={mapColors.gridText}
        >
          {text}
        </SvgText>
      ))}
      {getVisibleTowns(bounds, zoom).map((town) => {
        const { x, y } = projectPoint(viewport, town);
        return (
          <Fragment key={`${town.name} ${town.lat}`}>
            <Circle cx={x} cy={y} r={2.5} fill={colors.surface} stroke={colors.heading} />
            <SvgText
              x={x}
              y={y - 7}
              textAnchor="middle"
              fontFamily={town.isMajor ? fonts.semibold : fonts.regular}
              fontSize={11}
              fill={colors.heading}
            >
              {town.name}
            </SvgText>
          </Fragment>
        );
      })}
    </Svg>
  );
});
