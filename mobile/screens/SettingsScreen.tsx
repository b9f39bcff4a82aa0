import { BelowFold } from '../components/base/BelowFold';
import { ScrollScreen } from '../components/base/ScrollScreen';
import { AccountSection } from '../components/settings/AccountSection';
import { DeleteAllButton } from '../components/settings/DeleteAllButton';
import { PageRow } from '../components/settings/PageRow';
import { RecognitionSettings } from '../components/settings/RecognitionSettings';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SharingSettings } from '../components/settings/SharingSettings';
import { SupportRow } from '../components/settings/SupportRow';
import { TransferSettings } from '../components/settings/TransferSettings';
import { OutstandingNotice } from '../components/sharing/OutstandingNotice';
import { useAppSelector } from '../hooks/useStore';
import { selectHasOutstandingRemoval } from '../store';

export function SettingsScreen() {
  const hasOutstandingRemoval = useAppSelector(selectHasOutstandingRemoval);
  return (
    <ScrollScreen title="Settings" footer={hasOutstandingRemoval && <OutstandingNotice />}>
      <AccountSection />
      <SharingSettings />
      <RecognitionSettings />
      <BelowFold>
        <TransferSettings />
        <SettingsGroup title="About and support">
          <PageRow page="Help" />
          <SupportRow />
          <PageRow page="Privacy" />
          <PageRow page="About" />
          <PageRow page="Credits" />
        </SettingsGroup>
        <SettingsGroup title="Start again">
          <DeleteAllButton />
        </SettingsGroup>
      </BelowFold>
    </ScrollScreen>
  );
}
