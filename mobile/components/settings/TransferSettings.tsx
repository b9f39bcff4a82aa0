import { useTransfers, type TransferKind } from '../../hooks/useTransfers';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnreadableFindCount } from '../../store';
import { Notice } from '../base/Notice';
import { formatFindCount } from '../find/labels';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

const ROWS = {
  backup: {
    icon: 'archive-arrow-down-outline',
    title: 'Save a backup',
    description: 'Finds, photos and best scores in one file',
  },
  restore: {
    icon: 'backup-restore',
    title: 'Restore a backup',
    description: 'Adds to your finds, without duplicates',
  },
  csv: { icon: 'table-large', title: 'Export as CSV', description: 'For spreadsheets and iRecord' },
  geojson: {
    icon: 'map-marker-multiple-outline',
    title: 'Export as GeoJSON',
    description: 'For mapping tools such as QGIS',
  },
} as const;

export function TransferSettings() {
  const unreadableCount = useAppSelector(selectUnreadableFindCount);
  const { transfer, startTransfer } = useTransfers();

  function renderRow(kind: TransferKind) {
    const isRunning = transfer?.kind === kind;
    const description =
      isRunning && transfer.percent !== undefined
        ? `${transfer.percent}% done. Keep Leafmark open.`
        : ROWS[kind].description;
    return (
      <SettingsRow
        {...ROWS[kind]}
        description={description}
        loading={isRunning}
        onPress={() => startTransfer(kind)}
      />
    );
  }

  return (
    <>
      <SettingsGroup
        title="Backup"
        footnote="Finds you haven’t shared are only on this device. Keep a backup somewhere else."
      >
        {unreadableCount > 0 && (
          <Notice
            tone="warning"
            title={`${formatFindCount(unreadableCount)} couldn’t be read`}
            message="Nothing has been deleted, but new backups and exports leave out what can’t be read. If you have an earlier backup, restore it."
          />
        )}
        {renderRow('backup')}
        {renderRow('restore')}
      </SettingsGroup>
      <SettingsGroup title="Export" footnote="Exports and backups include exact positions, labels and notes.">
        {renderRow('csv')}
        {renderRow('geojson')}
      </SettingsGroup>
    </>
  );
}
