import type { Find } from '@leafmark/domain/finds';
import { useShareStatus, type DisplayedShareStatus } from '../../hooks/useShareStatus';
import type { Tone } from '../../styles/tokens';
import { StatusChip } from '../base/StatusChip';

const SHARE_CHIPS: Record<DisplayedShareStatus, { label: string; tone: Tone }> = {
  private: { label: 'Private', tone: 'neutral' },
  withdrawing: { label: 'Unsharing', tone: 'warning' },
  unverified: { label: 'Restored', tone: 'neutral' },
  needsSpecies: { label: 'Needs a species', tone: 'warning' },
  needsDate: { label: 'Needs a date', tone: 'warning' },
  locating: { label: 'Finding position', tone: 'neutral' },
  needsCheck: { label: 'Needs a check', tone: 'warning' },
  needsSignIn: { label: 'Sign in to share', tone: 'warning' },
  queued: { label: 'Waiting to share', tone: 'warning' },
  synced: { label: 'Shared', tone: 'success' },
  failed: { label: 'Share failed', tone: 'error' },
};

export function ShareChip({ find }: { find: Find }) {
  const status = useShareStatus(find.id);
  return <StatusChip {...SHARE_CHIPS[status]} />;
}
