import { toGridReference } from '@leafmark/domain/grid';
import { getLikelihoods, QUESTION_IDS } from '@leafmark/domain/key';
import { matchWholeName } from '@leafmark/domain/search';
import { preloadMap } from '../components/map/FindMap';
import { loadExifReader } from '../services/photos/readTags';

/** Each step builds something that the first use of a feature would otherwise wait for. */
export function listPreloadSteps(): (() => unknown)[] {
  const buildNameIndex = () => matchWholeName(['oak']);
  const buildProjections = () => toGridReference({ lat: 52, lng: -1 });
  const preloadExifReader = () => loadExifReader().catch(console.warn);
  // Results, the key and the games share these tables.
  const buildKeyTables = QUESTION_IDS.map((questionId) => () => getLikelihoods(questionId));
  return [buildNameIndex, buildProjections, preloadMap, preloadExifReader, ...buildKeyTables];
}
