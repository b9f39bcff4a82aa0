import { diagramColors } from '../../styles/tokens';
import type { Shape } from './diagrams/shapes';
import { Path, Svg } from './svgElements';

export function Diagram({ shapes, size }: { shapes: Shape[]; size: number }) {
  return (
    <Svg aria-hidden viewBox="0 0 100 100" width={size} height={size}>
      {shapes.map(({ path, fill, stroke, strokeWidth, transform }, index) => (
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
      ))}
    </Svg>
  );
}
