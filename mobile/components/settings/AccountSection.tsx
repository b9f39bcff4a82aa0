import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { showToast } from '../../hooks/showToast';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  retryFailedUploads,
  selectAccount,
  selectIsSessionExpired,
  selectSyncCounts,
  signOut,
  type Account,
} from '../../store';
import { Button } from '../base/Button';
import { InfoSection } from '../base/InfoSection';
import { Notice } from '../base/Notice';
import { Row } from '../base/Row';
import { StatTile } from '../base/StatTile';
import { Text } from '../base/Text';
import { formatFindCount } from '../find/labels';

function SignInPrompt() {
  const navigation = useNavigation();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  return (
    <>
      {isSessionExpired ? (
        <Notice
          tone="warning"
          title="You’ve been signed out"
          message="Your finds are safe on this device. Sign in again to carry on sharing."
        />
      ) : (
        <Text variant="note">
          You only need an account to share finds for science. Everything else works without one.
        </Text>
      )}
      <Button label="Sign in" icon="login" compact onPress={() => navigation.navigate('SignIn')} />
    </>
  );
}

function AccountDetails({ account }: { account: Account }) {
  const dispatch = useAppDispatch();
  const { synced, queued, failed } = useAppSelector(selectSyncCounts);
  const { runAction } = useExclusiveAction();

  async function signOutAndConfirm(): Promise<void> {
    await dispatch(signOut());
    showToast('success', 'Signed out', 'Your finds are still on this device.');
  }

  return (
    <>
      <View accessible>
        <Text variant="caption">Signed in as</Text>
        <Text variant="bodyStrong">{account.displayLabel}</Text>
      </View>
      <Row testID="sync-counts">
        <StatTile value={String(synced)} label="Shared" />
        <StatTile value={String(queued)} label="Waiting" />
        <StatTile value={String(failed)} label="Failed" />
      </Row>
      {account.download && !account.isDeletionPending && (
        <Notice
          tone="neutral"
          icon="cloud-download-outline"
          title="Fetching your shared finds"
          message="They’ll appear in your collection. This needs a connection."
        />
      )}
      {failed > 0 && (
        <>
          <Notice
            tone="error"
            title={`${formatFindCount(failed)} couldn’t be shared`}
            message="Nothing is lost. Open a find marked “Share failed” to see why."
          />
          <Button
            label="Retry sharing"
            icon="refresh"
            compact
            onPress={() => runAction(() => dispatch(retryFailedUploads()))}
          />
        </>
      )}
      <Button
        label="Sign out"
        icon="logout"
        variant="secondary"
        compact
        onPress={() => runAction(signOutAndConfirm)}
      />
    </>
  );
}

export function AccountSection() {
  const account = useAppSelector(selectAccount);
  return (
    <InfoSection title="Account" icon="account-circle-outline">
      {account ? <AccountDetails account={account} /> : <SignInPrompt />}
    </InfoSection>
  );
}
