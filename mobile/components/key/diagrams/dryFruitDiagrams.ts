import type { AnswerId } from '@leafmark/domain/key';
import { drawPosture } from './cluster';
import { addReflection, drawArea, drawLine, drawOval, moveShapes, repeatShapes, type Shape } from './shapes';
import type { Diagrams } from './types';

/** `degrees` is the angle between the backs of the wings. */
export function drawWingPair(degrees: number): Shape[] {
  const wing = [
    drawArea('M-4 -4V-44C-2 -52 13 -48 14 -36C14 -26 8 -16 4 -8', 'tan'),
    drawLine('M-2 -14Q0 -30 9 -38M-2 -24Q-1 -38 4 -44M0 -14Q4 -24 10 -29', 'twig', 0.6),
    drawOval([0, -7], 5.5, 'rust', 7),
  ];
  const spread = Math.sin((degrees * Math.PI) / 360);
  return moveShapes(
    [
      drawLine('M0 0V-22', 'stalk', 2),
      ...addReflection(moveShapes(wing, [6 * (1 - spread), 0], 180 - degrees / 2)),
    ],
    [50, 26 + degrees / 7],
    0,
    1.3 - 0.32 * spread,
  );
}

const WINGS: Record<AnswerId<'wingKind'>, () => Shape[]> = {
  paired: () => drawWingPair(100),
  terminal: () => [
    drawLine('M50 4V18', 'stalk', 1.6),
    drawArea('M50 16C38 36 36 80 50 96C64 80 62 36 50 16', 'tan'),
    drawLine('M50 50V90M46 52L45 80M54 52L55 80', 'twig', 0.6),
    drawOval([50, 36], 5, 'rust', 15),
  ],
  twisted: () => [
    drawArea('M46 5C28 30 38 66 50 82L58 96C64 88 56 84 56 78C70 52 62 26 46 5', 'tan'),
    drawLine('M50 82L56 78', 'ink', 0.8),
    drawOval([50, 48], 7.5, 'rust'),
  ],
  disc: () => [
    drawLine('M50 4V18', 'stalk', 1.6),
    drawArea('M50 16C6 24 10 90 46 90L50 80L54 90C90 90 94 24 50 16', 'cream'),
    drawLine('M50 18V80', 'twig', 0.6),
    drawOval([50, 54], 9, 'rust', 11),
  ],
  leafy: () => [
    drawArea('M50 88Q24 82 14 52Q30 52 40 62Q34 26 50 6Q66 26 60 62Q70 52 86 52Q76 82 50 88'),
    drawLine('M50 80V16M50 80L22 58M50 80L78 58', 'ink', 0.6),
    drawOval([50, 81], 7.5, 'rust', 9),
  ],
  strap: () => [
    drawArea('M14 10C40 2 78 18 92 40C64 44 30 30 14 10', 'cream'),
    drawLine('M10 8L46 22Q48 40 46 54L28 74M46 54V82M46 54L66 74', 'stalk', 1.6),
    ...(
      [
        [27, 76],
        [46, 86],
        [67, 76],
      ] as const
    ).map((center) => drawOval(center, 7.5, 'tan')),
  ],
};

function drawAcorn(cupMarks: Shape[]): Shape[] {
  return [
    drawLine('M50 80V96', 'twig', 3),
    drawArea('M32 60C28 24 40 14 50 10C60 14 72 24 68 60', 'rust'),
    drawArea('M27 56H73C74 90 26 90 27 56', 'tan'),
    ...cupMarks,
  ];
}

function drawSpinyCase(spineCount: number, spine: Shape): Shape[] {
  return [
    drawOval([50, 52], 28, 'green'),
    ...repeatShapes(spineCount, (_, index) => [
      ...moveShapes([spine], [50, 52], (360 * index) / spineCount),
      ...moveShapes(index % 2 ? [spine] : [], [50, 52], (360 * index) / spineCount + 9, 0.55),
    ]),
  ];
}

export const NUT_CASES: Record<AnswerId<'nutCase'>, () => Shape[]> = {
  cup: () =>
    drawAcorn([
      drawLine(
        'M30 62q4 5 8 0q4 5 8 0q4 5 8 0q4 5 8 0q4 5 8 0M34 70q4 5 8 0q4 5 8 0q4 5 8 0q4 5 8 0',
        'twig',
        0.9,
      ),
    ]),
  mossyCup: () =>
    drawAcorn(
      repeatShapes(15, (fraction) =>
        moveShapes(
          [drawLine('M0 -6q4 -5 0 -10M0 -20q5 -6 -1 -14', 'stalk', 2)],
          [50, 58],
          65 + 230 * fraction,
        ),
      ),
    ),
  leafy: () => [
    drawLine('M50 84V97', 'twig', 3),
    drawOval([50, 44], 20, 'rust', 25),
    drawArea(
      'M50 86C24 84 26 56 14 36L26 42L26 28L36 48L42 42L46 58L52 46L58 56L64 42L68 46L76 26L76 42L87 36C74 56 76 84 50 86',
    ),
    drawLine('M46 82L34 56M50 82V62M54 82L66 56', 'ink', 0.6),
  ],
  smooth: () => [
    drawLine('M50 6V22', 'twig', 3),
    drawOval([50, 54], 30, 'green', 34),
    drawLine('M50 20Q60 54 50 88', 'ink', 0.7),
  ],
  spiky: () => drawSpinyCase(12, drawArea('M-3 -27L0 -38L3 -27', 'stalk', 0.7)),
  burr: () => drawSpinyCase(30, drawLine('M0 -20V-45M0 -24L6 -41M0 -24L-6 -41', 'darkGreen', 0.8)),
  bristly: () => [
    drawLine('M50 74V96', 'twig', 3.5),
    drawArea('M50 24L62 56L50 70L38 56', 'rust'),
    drawLine('M50 24V70', 'ink', 0.7),
    ...moveShapes(
      addReflection([
        drawArea('M0 0C24 0 30 -26 26 -48C12 -36 4 -20 0 0', 'tan'),
        drawLine(
          'M10 -2l4 6M18 -8l6 4M23 -16l7 2M26 -25h7M27 -34l7 -2M11 -13l4 2M16 -22l4 1M19 -32h4',
          'twig',
          1.2,
        ),
      ]),
      [50, 76],
    ),
  ],
};

export const PODS: Record<AnswerId<'podShape'>, () => Shape[]> = {
  twisted: () => [
    drawArea(
      'M40 6C76 20 62 42 48 50C30 62 30 84 66 95C50 80 52 70 54 60C56 52 44 44 46 34C48 24 46 14 40 6',
      'rust',
    ),
  ],
  flat: () => [
    drawArea('M48 5C34 20 34 76 52 96C66 76 66 22 48 5', 'tan'),
    ...repeatShapes(5, (fraction) => drawOval([50, 26 + 50 * fraction], 5, 'rust', 3.6)),
  ],
  constricted: () => [
    drawArea(
      'M50 5C34 22 42 28 47 35C36 46 38 56 47 64C36 76 42 84 50 96C58 84 64 76 53 64C62 56 64 46 53 35C58 28 66 22 50 5',
      'tan',
    ),
  ],
  cylindrical: () => [
    drawArea('M48 3Q40 50 50 98Q47 50 51 3', 'rust'),
    drawArea('M51 3Q54 50 66 94Q61 50 54 3', 'rust'),
  ],
};

/** `getProfile` maps a fraction of the length to a fraction of the half width. */
const CONE_SHAPES = {
  round: {
    length: 52,
    halfWidth: 29,
    getProfile: (along: number) => Math.sin(Math.PI * (0.12 + 0.76 * along)) ** 0.7,
  },
  ovoid: {
    length: 64,
    halfWidth: 23,
    getProfile: (along: number) => Math.sin(Math.PI * (0.22 + 0.7 * along)),
  },
  barrel: {
    length: 64,
    halfWidth: 24,
    getProfile: (along: number) => Math.sin(Math.PI * (0.14 + 0.72 * along)) ** 0.25,
  },
  long: {
    length: 86,
    halfWidth: 14,
    getProfile: (along: number) => Math.sin(Math.PI * (0.1 + 0.85 * along)) ** 0.4,
  },
};

/** Each is about 12 units wide. */
const CONE_SCALES = {
  thin: [drawArea('M-6 3C-8 -12 8 -12 6 3Q0 7 -6 3', 'tan', 0.7)],
  bracts: [
    drawArea('M-6 3C-8 -12 8 -12 6 3Q0 7 -6 3', 'rust', 0.7),
    drawArea('M-2 0L-3.5 -11L-1 -9L0 -17L1 -9L3.5 -11L2 0', 'cream', 0.5),
  ],
  thick: [drawArea('M-8 -2L0 -10L8 -2L0 6', 'rust', 0.9), drawOval([0, -3], 1.8, 'cream')],
};

/** Rises from the origin. */
export function drawCone(
  shape: keyof typeof CONE_SHAPES,
  scales: keyof typeof CONE_SCALES = 'thin',
): Shape[] {
  const { length, halfWidth, getProfile } = CONE_SHAPES[shape];
  // Rows run from the tip, so that each overlaps the one above.
  return repeatShapes(Math.round(length / 8), (fraction, row) => {
    const reach = Math.max(0, halfWidth * getProfile(1 - fraction) - 6);
    const scaleCount = Math.ceil(reach / 5.5) + 1 + (reach > 5 ? row % 2 : 0);
    return repeatShapes(scaleCount, (across) => {
      const x = reach * (2 * across - 1);
      return moveShapes(
        CONE_SCALES[scales],
        [x, -5 - (length - 13) * (1 - fraction)],
        x * (scales === 'bracts' ? 3 : 1),
      );
    });
  });
}

function drawShieldCone(): Shape[] {
  const shield = [drawArea('M-8 -15L-18 -31Q0 -42 18 -31L8 -15', 'tan'), drawOval([0, -26], 2.4, 'rust')];
  return [
    drawOval([50, 52], 20, 'tan'),
    drawOval([50, 52], 3, 'rust'),
    ...repeatShapes(6, (_, index) => moveShapes(shield, [50, 52], 60 * index)),
  ];
}

function drawHingedCone(): Shape[] {
  const drawConeScale = (fill: 'tan' | 'rust') => [
    drawArea('M0 0C-16 -16 -12 -46 0 -60C12 -46 16 -16 0 0', fill),
  ];
  return moveShapes(
    [
      drawLine('M0 0V14', 'stalk', 5),
      ...drawConeScale('rust'),
      ...addReflection([
        ...moveShapes(drawConeScale('tan'), [0, 0], 24),
        ...moveShapes(drawConeScale('tan'), [0, 0], 52, 0.6),
      ]),
    ],
    [50, 80],
  );
}

export const DRY_FRUIT_DIAGRAMS = {
  wingKind: (kind) => WINGS[kind](),
  wingAngle: (angle) => drawWingPair({ narrow: 36, square: 90, wide: 138, level: 180 }[angle]),
  nutCase: (kind) => NUT_CASES[kind](),
  podShape: (shape) => PODS[shape](),
  coneShape: (shape) => moveShapes(drawCone(shape), [50, 50 + CONE_SHAPES[shape].length / 2]),
  coneScales(scales) {
    if (scales === 'shields') return drawShieldCone();
    return scales === 'hinged' ? drawHingedCone() : moveShapes(drawCone('ovoid', scales), [50, 95], 0, 1.25);
  },
  conePosture: (posture) => drawPosture(posture, drawCone('ovoid')),
} satisfies Partial<Diagrams>;
