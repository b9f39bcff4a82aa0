import { getGuideEntry } from '../guide/index.ts';
import type { Round } from './game.ts';

/** The field mark of the answer's foliage, then the guide's note on any other part that was shown. */
export function getRoundLesson({ speciesId, subject }: Round): string {
  const { fieldMarks, partNotes } = getGuideEntry(speciesId);
  const partLines = {
    foliage: [],
    bark: [`Bark: ${partNotes.bark}`],
    fruit: [partNotes.cone ? `Cone: ${partNotes.cone}` : `Fruit: ${partNotes.fruit}`],
  };
  return [fieldMarks[0], ...partLines[subject]].join('\n');
}
