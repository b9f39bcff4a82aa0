import type { Find } from '@leafmark/domain/finds';
import { indexFeatureBatch, indexFindBatch, searchFinds } from '@leafmark/domain/search';
import { useCallback, useMemo } from 'react';
import { useBackgroundBatches } from './useBackgroundBatches';

/** `searchFinds`, with its indexes built before the first keystroke. */
export function useFindSearch(finds: readonly Find[], query: string): readonly Find[] {
  useBackgroundBatches(useCallback(() => indexFindBatch(finds) && indexFeatureBatch(), [finds]));
  return useMemo(() => searchFinds(finds, query), [finds, query]);
}
