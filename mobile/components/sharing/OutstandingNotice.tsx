import { formatCount } from '@leafmark/domain/text';
import { showSaveError } from '../../hooks/showToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  dismissUnconfirmedDeletion,
  selectAccount,
  selectAccountDeletionStatus,
  selectExposure,
} from '../../store';
import { Button } from '../base/Button';
import { Notice } from '../base/Notice';
import { formatFindCount } from '../find/labels';

const AUTOMATIC_MESSAGE = 'This finishes by itself when Leafmark is open and can reach its server.';

/** Says what the user has taken back that the server may still have. */
export function OutstandingNotice() {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectAccount) !== undefined;
  const deletionStatus = useAppSelector(selectAccountDeletionStatus);
  const { withdrawalCount, outdatedPositionCount } = useAppSelector(selectExposure);

  if (deletionStatus === 'unconfirmed') {
    return (
      <Notice
        tone="error"
        title="Your account wasn’t deleted"
        message={`The server didn’t accept this device’s sign-in. ${isSignedIn ? 'Choose' : 'Sign in, then choose'} “Delete all my data” again.`}
      >
        <Button
          label="Dismiss"
          variant="secondary"
          compact
          onPress={() => void dispatch(dismissUnconfirmedDeletion()).catch(showSaveError)}
        />
      </Notice>
    );
  }
  if (deletionStatus === 'pending') {
    return (
      <Notice
        tone="warning"
        icon="delete-clock-outline"
        title="Your account isn’t deleted yet"
        message={AUTOMATIC_MESSAGE}
      />
    );
  }

  const items = [
    withdrawalCount > 0 && formatFindCount(withdrawalCount),
    outdatedPositionCount > 0 && formatCount(outdatedPositionCount, 'old position'),
  ].filter(Boolean);
  return (
    items.length > 0 && (
      <Notice
        tone="warning"
        icon="delete-clock-outline"
        title={`${items.join(' and ')} still to be removed from the server`}
        message={isSignedIn ? AUTOMATIC_MESSAGE : 'Sign in to the account you shared with to finish.'}
      />
    )
  );
}
