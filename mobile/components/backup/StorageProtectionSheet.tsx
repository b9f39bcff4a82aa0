import { useState } from 'react';
import { useEvictionRisk } from '../../hooks/useEvictionRisk';
import { useServices } from '../../hooks/useServices';
import { describeError } from '../../store';
import { Notice } from '../base/Notice';
import { Sheet } from '../base/Sheet';
import { Text } from '../base/Text';
import { SettingsRow } from '../settings/SettingsRow';
import { SaveBackupRow } from './SaveBackupRow';

const SAFARI_STEPS = {
  homeScreen: 'Tap your browser’s Share button, then “Add to Home Screen”.',
  dock: 'In Safari’s File menu, choose “Add to Dock”.',
};

export function StorageProtectionSheet({ onClose }: { onClose: () => void }) {
  const { storageMonitor } = useServices();
  const installMethod = useEvictionRisk()?.installMethod;
  const safariStep = installMethod && installMethod !== 'prompt' ? SAFARI_STEPS[installMethod] : undefined;
  // A toast would be hidden behind the sheet.
  const [outcome, setOutcome] = useState<'saved' | { error: unknown }>();
  const showError = (error: unknown) => setOutcome({ error });

  return (
    <Sheet title="Keep your finds safe" onClose={onClose}>
      <Text>
        {safariStep
          ? 'Safari clears a site’s data after a week without a visit. Install Leafmark to prevent that.'
          : 'Browsers can clear a site’s data when your device is short of space. A backup brings your finds back.'}
      </Text>
      {safariStep && (
        <>
          <Text>1. Save a backup. The installed app starts empty.</Text>
          <Text>{`2. ${safariStep}`}</Text>
          <Text>3. Open Leafmark from its new icon. In Settings, choose “Restore a backup”.</Text>
        </>
      )}
      {installMethod === 'prompt' && (
        <SettingsRow
          icon="shield-check-outline"
          title="Install Leafmark"
          description="Your browser then keeps your finds"
          onPress={() => void storageMonitor?.promptInstallation().catch(showError)}
        />
      )}
      <SaveBackupRow onSaved={() => setOutcome('saved')} onError={showError} />
      {outcome === 'saved' && (
        <Notice
          tone="success"
          title="Backup downloaded"
          message="Keep a copy somewhere other than this device."
        />
      )}
      {typeof outcome === 'object' && (
        <Notice tone="error" title="That didn’t work" message={describeError(outcome.error)} />
      )}
    </Sheet>
  );
}
