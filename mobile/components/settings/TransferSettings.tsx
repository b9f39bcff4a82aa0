import { BackupSettings } from '../backup/BackupSettings';
import { ExportRows } from './ExportRows';
import { RecorderRow } from './RecorderRow';
import { SettingsGroup } from './SettingsGroup';

export function TransferSettings() {
  return (
    <>
      <BackupSettings />
      <SettingsGroup
        title="Export"
        footnote="Exports and backups include exact positions, sites, labels and notes."
      >
        <RecorderRow />
        <ExportRows />
      </SettingsGroup>
    </>
  );
}
