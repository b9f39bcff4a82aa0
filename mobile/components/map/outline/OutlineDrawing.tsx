import { getGridSquares } from '@leafmark/domain/grid';
import type { Coordinates } from '@leafmark/domain/location';
import type { Bounds } from '@leafmark/domain/map';
import type { WebMercatorViewport } from '@math.gl/web-mercator';
import { bboxClip } from '@turf/bbox-clip';
import { Fragment, memo } from 'react';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { colors, fonts, mapColors } from '../../../styles/tokens';
import { getVisibleGrid } from './grid';
import { OUTLINE_LAYERS } from './layers';
import { getVisibleTowns } from './towns';
import { getViewportBounds, getZoomLevel, projectPoint } from './viewport';

function clipLines(lines: number[][][], isClosed: boolean, { west, south, east, north }: Bounds) {
  const geometry = isClosed
    ? { type: 'Polygon' as const, coordinates: lines }
    : { type: 'MultiLineString' as const, coordinates: lines };
  const clipped = bboxClip(geometry, [west, south, east, north]).geometry;
  const clippedLines = (
    clipped.type === 'LineString' ? [clipped.coordinates] : clipped.coordinates
  ) as number[][][];
  return clippedLines.map((line) => line.map(([lng = 0, lat = 0]) => ({ lat, lng })));
}

function createPathData(viewport: WebMercatorViewport, lines: Coordinates[][]): string {
  const formatPoint = (point: Coordinates) => {
    const { x, y } = projectPoint(viewport, point);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return lines.map((line) => `M${line.map(formatPoint).join('L')}`).join('');
}

/** The land, grid and towns that lie in `viewport`. */
export const OutlineDrawing = memo(function OutlineDrawing({ viewport }: { viewport: WebMercatorViewport }) {
  const bounds = getViewportBounds(viewport);
  const zoom = getZoomLevel(viewport);
  const grid = getVisibleGrid(bounds, zoom, getGridSquares);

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
      <Path d={createPathData(viewport, grid.minorLines)} stroke={mapColors.grid} strokeWidth={0.4} />
      <Path d={createPathData(viewport, grid.majorLines)} fill="none" stroke={mapColors.grid} />
      {grid.labels.map(({ text, ...corner }) => (
        <SvgText
          key={text}
          {...projectPoint(viewport, corner)}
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
