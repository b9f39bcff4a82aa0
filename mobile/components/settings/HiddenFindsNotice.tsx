import { useState } from 'react';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { moveHiddenFinds, selectAccount, selectHiddenFindCount } from '../../store';
import { Button } from '../base/Button';
import { ConfirmSheet } from '../base/ConfirmSheet';
import { Notice } from '../base/Notice';
import { formatFindCount } from '../find/labels';

export function HiddenFindsNotice() {
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const findCount = useAppSelector(selectHiddenFindCount);
  const { runAction, isRunning } = useExclusiveAction();
  const [isConfirming, setIsConfirming] = useState(false);
  if (findCount === 0) return null;

  return (
    <Notice
      tone="neutral"
      title={`Another account has ${formatFindCount(findCount)} on this device`}
      message="Its finds are hidden until it signs in again."
    >
      {account && (
        <Button
          label="Move to my account"
          variant="secondary"
          compact
          onPress={() => setIsConfirming(true)}
        />
      )}
      {account && isConfirming && (
        <ConfirmSheet
          title="Are these finds yours?"
          message={`This moves ${formatFindCount(findCount)} to ${account.displayLabel}, as private finds. What the other account has shared stays shared under that account.`}
          confirmLabel="Move the finds"
          cancelLabel="Leave them"
          loading={isRunning}
          onConfirm={() => runAction(() => dispatch(moveHiddenFinds()).finally(() => setIsConfirming(false)))}
          onCancel={() => setIsConfirming(isRunning)}
        />
      )}
    </Notice>
  );
}
