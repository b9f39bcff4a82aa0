import type { Find } from '@leafmark/domain/finds';
import { Sheet } from '../base/Sheet';
import { Text } from '../base/Text';
import { formatFindCount } from '../find/labels';
import { ExportRows } from '../settings/ExportRows';
import { RecorderRow } from '../settings/RecorderRow';

export function ExportSheet({ finds, onClose }: { finds: readonly Find[]; onClose: () => void }) {
  return (
    <Sheet title={`Export ${formatFindCount(finds.length)}`} onClose={onClose}>
      <ExportRows finds={finds} onSettled={onClose} />
      <RecorderRow />
      <Text variant="caption">Exports include exact positions, sites, labels and notes.</Text>
    </Sheet>
  );
}
