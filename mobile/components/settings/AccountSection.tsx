import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRefreshFinds } from '../../hooks/useRefreshFinds';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  retrySharing,
  selectAccount,
  selectExpiredEmail,
  selectSyncCounts,
  type AccountSession,
} from '../../store';
import { Button } from '../base/Button';
import { InfoSection } from '../base/InfoSection';
import { Notice } from '../base/Notice';
import { Row } from '../base/Row';
import { StatTile } from '../base/StatTile';
import { Text } from '../base/Text';
import { formatFindCount } from '../find/labels';
import { HiddenFindsNotice } from './HiddenFindsNotice';
import { SignOutSheet } from './SignOutSheet';

function SignInPrompt({ isSessionExpired }: { isSessionExpired: boolean }) {
  const navigation = useNavigation();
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

function AccountDetails({ account }: { account: AccountSession }) {
  const dispatch = useAppDispatch();
  const { synced, queued, failed } = useAppSelector(selectSyncCounts);
  const { runAction } = useExclusiveAction();
  const { refreshing, onRefresh } = useRefreshFinds();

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
      {account.cursor === undefined && (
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
            onPress={() => runAction(() => dispatch(retrySharing()))}
          />
        </>
      )}
      {onRefresh && (
        <Button
          label="Check for changes"
          icon="refresh"
          variant="secondary"
          compact
          loading={refreshing}
          onPress={onRefresh}
        />
      )}
    </>
  );
}

export function AccountSection() {
  const account = useAppSelector(selectAccount);
  const expiredEmail = useAppSelector(selectExpiredEmail);
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <InfoSection title="Account" icon="account-circle-outline">
      {account ? (
        <AccountDetails account={account} />
      ) : (
        <SignInPrompt isSessionExpired={expiredEmail !== undefined} />
      )}
      {(account ?? expiredEmail) !== undefined && (
        <Button
          label={account ? 'Sign out' : 'Stay signed out'}
          icon="logout"
          variant="secondary"
          compact
          onPress={() => setIsSigningOut(true)}
        />
      )}
      <HiddenFindsNotice />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </InfoSection>
  );
}
