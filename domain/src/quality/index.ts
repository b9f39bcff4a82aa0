import { toSharedPosition } from '../api/finds.ts';
import type { Position } from '../location/index.ts';
import type { Doubt } from '../observation/index.ts';
import { classifyPosition } from './classifyPosition.ts';

export { classifyPosition, type Doubt };

interface Observation extends Partial<Position> {
  /** The model's score for the chosen species: 0 if it was no candidate, absent without recognition. */
  confidence?: number;
}

const MIN_SUPPORTING_SCORE = 0.05;

function listPositionDoubts({ lat, lng, accuracyM }: Observation): Doubt[] {
  if (lat === undefined || lng === undefined) return ['noPosition'];
  // Rounded first, so that a device and the server agree whichever precision is shared.
  const classification = classifyPosition(toSharedPosition({ lat, lng, accuracyM }, 'km1'));
  return classification === 'onLand' ? [] : [classification];
}

/** Returns the reasons to distrust a record. The app asks before sharing one, and the export flags it. */
export function listDoubts(observation: Observation): Doubt[] {
  const doubts = listPositionDoubts(observation);
  if ((observation.confidence ?? 1) < MIN_SUPPORTING_SCORE) doubts.push('unsupportedByPhoto');
  return doubts;
}
