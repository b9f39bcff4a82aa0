import { hasPosition, type Find } from '@leafmark/domain/finds';
import { showSaveError } from '../../hooks/showToast';
import { useAppDispatch } from '../../hooks/useStore';
import { editFind } from '../../store';
import { PinEditorSheet } from '../find/PinEditorSheet';

/** Saves the pin at once, outside any form. */
export function AddPinSheet({ find, onClose }: { find: Find; onClose: () => void }) {
  const dispatch = useAppDispatch();
  return (
    <PinEditorSheet
      initialPosition={hasPosition(find) ? find : undefined}
      onConfirm={(position) => void dispatch(editFind(find.id, { position })).catch(showSaveError)}
      onClose={onClose}
    />
  );
}
