import { showToast } from '../../hooks/showToast';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectAccount,
  selectExposure,
  selectFinds,
  selectIsRoundingUnsent,
  selectOnlyCopies,
  signOut,
} from '../../store';
import { Button } from '../base/Button';
import { Notice } from '../base/Notice';
import { Sheet } from '../base/Sheet';
import { Text } from '../base/Text';
import { formatFindCount } from '../find/labels';

function describeRemoval(
  { findCount, positionCount }: ReturnType<typeof selectOnlyCopies>,
  isSessionExpired: boolean,
): string {
  const losses = [
    findCount > 0 && `${formatFindCount(findCount)} (private, or with unsent changes)`,
    positionCount > 0 && `the exact position of ${formatFindCount(positionCount)} shared at 1 km`,
  ].filter(Boolean);
  // Deleting the account on another device also ends this session.
  const shared = isSessionExpired
    ? 'Shared finds come back when you sign in, unless your account has been deleted. If it has, these may be the only copies.'
    : 'Shared finds stay shared, and come back when you sign in.';
  if (losses.length === 0) return shared;
  return `This device has the only copy of ${losses.join(', and of ')}. Removing deletes that for good, unless you save a backup first. ${shared}`;
}

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const hasFinds = useAppSelector((state) => selectFinds(state).length > 0);
  const isSessionExpired = useAppSelector(selectAccount) === undefined;
  const onlyCopies = useAppSelector(selectOnlyCopies);
  const { withdrawalCount, outdatedPositionCount } = useAppSelector(selectExposure);
  const isRoundingUnsent = useAppSelector(selectIsRoundingUnsent);
  const { runAction } = useExclusiveAction();

  function signOutAndConfirm(keepFinds: boolean): void {
    runAction(async () => {
      // The sheet would cover the toast that reports a failure.
      await dispatch(signOut({ keepFinds })).finally(onClose);
      const exception =
        outdatedPositionCount > 0 ? ', except hidden ones with a pin change still to send' : '';
      const outcome = keepFinds
        ? 'Your finds are still on this device.'
        : `Your finds are off this device${exception}.`;
      showToast('success', 'Signed out', hasFinds ? outcome : undefined);
    });
  }

  return (
    <Sheet title={hasFinds ? 'Keep your finds here?' : 'Sign out?'} onClose={onClose}>
      {(withdrawalCount > 0 || outdatedPositionCount > 0 || isRoundingUnsent) && (
        <Notice
          tone="warning"
          title="The server hasn’t caught up"
          message="A find or position that you took back is still published. It can only be removed while you’re signed in."
        />
      )}
      {hasFinds ? (
        <>
          <Text variant="note">
            Anyone using this device can see the finds you keep. They aren’t shown or sent to another account
            that signs in, unless someone chooses to move them.
          </Text>
          <Button label="Keep finds and sign out" onPress={() => signOutAndConfirm(true)} />
          <Text variant="note">{describeRemoval(onlyCopies, isSessionExpired)}</Text>
          <Button
            label="Remove finds and sign out"
            variant="destructive"
            onPress={() => signOutAndConfirm(false)}
          />
        </>
      ) : (
        <Button label="Sign out now" onPress={() => signOutAndConfirm(true)} />
      )}
      <Button label="Cancel" variant="secondary" compact onPress={onClose} />
    </Sheet>
  );
}
