import type { LocatedFind } from '@leafmark/domain/finds';
import { getViewBounds, UK_BOUNDS, type Bounds } from '@leafmark/domain/map';
import { useState } from 'react';
import { usePermission } from './usePermission';
import { useServices } from './useServices';

/**
 * Frames `finds` at first, and again when one is added or `speciesId` changes. With location denied, the
 * unfiltered map shows the UK. `bounds` is undefined until the screen has been focused and has read the
 * permission, so a preloaded Map requests no streets.
 */
export function useMapBounds(finds: readonly LocatedFind[], speciesId: string | undefined) {
  const permission = usePermission(useServices().location.permission);
  const [bounds, setBounds] = useState<Bounds>();
  const [previous, setPrevious] = useState({ speciesId, findCount: -1 });

  if (permission.state && (speciesId !== previous.speciesId || finds.length !== previous.findCount)) {
    setPrevious({ speciesId, findCount: finds.length });
    if (speciesId !== previous.speciesId || finds.length > previous.findCount) {
      setBounds(permission.state === 'denied' && speciesId === undefined ? UK_BOUNDS : getViewBounds(finds));
    }
  }
  return { bounds, setBounds };
}
