import type { Find } from '@leafmark/domain/finds';
import { getTreeId, listVisits } from '@leafmark/domain/trees';
import { memo, useMemo, useState } from 'react';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFindsWhileFocused } from '../../hooks/useFindsWhileFocused';
import { useAppDispatch } from '../../hooks/useStore';
import { separateTree } from '../../store';
import { Button } from '../base/Button';
import { ConfirmSheet } from '../base/ConfirmSheet';
import { InfoSection } from '../base/InfoSection';
import { GirthPlot } from './GirthPlot';
import { VisitTimeline } from './VisitTimeline';

/** Renders nothing for a tree with one visit. */
export const VisitsSection = memo(function VisitsSection({ find }: { find: Find }) {
  const dispatch = useAppDispatch();
  const finds = useFindsWhileFocused();
  const treeId = getTreeId(find);
  const visits = useMemo(() => listVisits(finds, treeId), [finds, treeId]);
  const [isConfirming, setIsConfirming] = useState(false);
  const { runAction } = useExclusiveAction();
  if (visits.length < 2) return null;

  return (
    <InfoSection title={`${visits.length} visits to this tree`} icon="history">
      <VisitTimeline visits={visits} currentId={find.id} />
      <GirthPlot visits={visits} />
      <Button
        label="This visit is another tree"
        variant="plain"
        compact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Make this a separate tree?"
          message="This find gets a pin of its own, and the other visits stay together. Nothing is deleted."
          confirmLabel="Make it separate"
          cancelLabel="Keep together"
          onConfirm={() => {
            setIsConfirming(false);
            runAction(() => dispatch(separateTree(find.id)));
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </InfoSection>
  );
});
