import type { Find } from '@leafmark/domain/finds';
import { useState } from 'react';
import { showToast } from '../../hooks/showToast';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { exportFinds, selectFinds, selectTransfer } from '../../store';
import { SettingsRow } from './SettingsRow';

const EXPORT_ROWS = [
  { format: 'csv', icon: 'table-large', title: 'Export as CSV', description: 'For spreadsheets and iRecord' },
  {
    format: 'geojson',
    icon: 'map-marker-multiple-outline',
    title: 'Export as GeoJSON',
    description: 'For mapping tools such as QGIS',
  },
] as const;

type ExportFormat = (typeof EXPORT_ROWS)[number]['format'];

interface ExportRowsProps {
  /** Defaults to the whole collection. */
  finds?: readonly Find[];
  /** Called after a success or a failure. */
  onSettled?: () => void;
}

export function ExportRows({ finds, onSettled }: ExportRowsProps) {
  const dispatch = useAppDispatch();
  const hasFinds = useAppSelector((state) => (finds ?? selectFinds(state)).length > 0);
  const transferKind = useAppSelector((state) => selectTransfer(state)?.kind);
  const { runAction, isRunning } = useExclusiveAction();
  const [activeFormat, setActiveFormat] = useState<ExportFormat>();

  async function runExport(format: ExportFormat): Promise<void> {
    setActiveFormat(format);
    if (transferKind) showToast('error', `A ${transferKind} is running`, 'Export when it has finished.');
    else if (hasFinds) await dispatch(exportFinds(format, finds));
    else showToast('error', 'Nothing to export yet', 'Identify a tree to start your collection.');
  }

  return EXPORT_ROWS.map(({ format, ...row }) => (
    <SettingsRow
      key={format}
      {...row}
      loading={isRunning && activeFormat === format}
      onPress={() => runAction(() => runExport(format).finally(onSettled))}
    />
  ));
}
