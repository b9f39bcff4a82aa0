import { normalizeText, validateFindEdit } from '@leafmark/domain/finds';
import { useState } from 'react';
import { Button } from '../base/Button';
import { Sheet } from '../base/Sheet';
import { formatFindCount } from '../find/labels';
import { SiteField } from '../tree/SiteField';

interface MoveToSiteSheetProps {
  findCount: number;
  /** Receives an empty `site` to remove the Finds from their sites. */
  onMove: (site: string) => void;
  onClose: () => void;
}

export function MoveToSiteSheet({ findCount, onMove, onClose }: MoveToSiteSheetProps) {
  const [text, setText] = useState('');
  const site = normalizeText(text);
  const error = validateFindEdit({ site }).site;
  return (
    <Sheet title="Move to a site" onClose={onClose}>
      <SiteField site={text} error={error} onChange={setText} />
      <Button
        label={`Move ${formatFindCount(findCount)}`}
        disabled={site === '' || error !== undefined}
        onPress={() => onMove(site)}
      />
      <Button label="Remove from any site" variant="plain" compact onPress={() => onMove('')} />
    </Sheet>
  );
}
