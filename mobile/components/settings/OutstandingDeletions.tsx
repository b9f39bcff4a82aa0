import type { OutstandingDeletion } from '../../store';
import { Notice } from '../base/Notice';
import { formatFindCount } from '../find/labels';

export function OutstandingDeletions({ deletions }: { deletions: OutstandingDeletion[] }) {
  return deletions.map(({ account, findCount, isSignedIn }) => (
    <Notice
      key={account.userId}
      tone="warning"
      icon="delete-clock-outline"
      title={
        account.isDeletionPending
          ? 'Your account isn’t deleted yet'
          : `${formatFindCount(findCount)} still to be removed from the server`
      }
      message={
        isSignedIn
          ? 'This finishes by itself when Leafmark is open and can reach its server.'
          : `Sign in as ${account.displayLabel} to finish.`
      }
    />
  ));
}
