import { ScrollScreen } from '../components/base/ScrollScreen';
import { AccountSection } from '../components/settings/AccountSection';
import { DeleteAllButton } from '../components/settings/DeleteAllButton';
import { OutstandingDeletions } from '../components/settings/OutstandingDeletions';
import { PageRow } from '../components/settings/PageRow';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SharingSettings } from '../components/settings/SharingSettings';
import { SupportRow } from '../components/settings/SupportRow';
import { TransferSettings } from '../components/settings/TransferSettings';
import { useAppSelector } from '../hooks/useStore';
import { selectOutstandingDeletions } from '../store';

export function SettingsScreen() {
  const deletions = useAppSelector(selectOutstandingDeletions);
  return (
    <ScrollScreen
      title="Settings"
      footer={deletions.length > 0 && <OutstandingDeletions deletions={deletions} />}
    >
      <AccountSection />
      <SharingSettings />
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
    </ScrollScreen>
  );
}
