import { SPECIES } from '@leafmark/domain/catalogue';
import { POOL_IDS, ROUND_COUNT, type PoolId } from '@leafmark/domain/games';
import { isCommon } from '@leafmark/domain/guide';
import { GlassCard } from '../base/GlassCard';
import { SegmentedTabs } from '../base/SegmentedTabs';
import { Text } from '../base/Text';
import { POOL_LABELS } from './labels';

const POOL_OPTIONS = POOL_IDS.map((value) => ({ value, label: POOL_LABELS[value] }));

function describePool(poolId: PoolId, foundCount: number): string {
  if (poolId === 'all') return `All ${SPECIES.length} trees in the guide, rare ones included.`;
  if (poolId === 'common')
    return `The ${SPECIES.filter(({ id }) => isCommon(id)).length} trees you’re most likely to meet.`;
  if (foundCount === 0) return 'Add a tree to your collection to play with your own.';
  return foundCount < ROUND_COUNT
    ? `Your ${foundCount} species, with common trees to make up ${ROUND_COUNT} rounds.`
    : `The ${foundCount} species in your collection.`;
}

interface PoolChooserProps {
  poolId: PoolId;
  foundCount: number;
  onChange: (poolId: PoolId) => void;
}

export function PoolChooser({ poolId, foundCount, onChange }: PoolChooserProps) {
  return (
    <GlassCard>
      <SegmentedTabs label="Trees to play with" options={POOL_OPTIONS} value={poolId} onChange={onChange} />
      <Text aria-live="polite" variant="note" centered>
        {describePool(poolId, foundCount)}
      </Text>
    </GlassCard>
  );
}
