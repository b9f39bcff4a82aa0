import { applyFindEdit, hasPosition, type Find } from '@leafmark/domain/finds';
import type { Position } from '@leafmark/domain/location';
import type { Doubt } from '@leafmark/domain/observation';
import { useState } from 'react';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppDispatch } from '../../hooks/useStore';
import { editFind, listAddedDoubts } from '../../store';
import { PinEditorSheet } from '../find/PinEditorSheet';
import { DoubtfulEditSheet } from '../sharing/DoubtPrompts';

/** Saves the pin at once, outside any form. It asks first if the pin adds a doubt to a shared Find. */
export function AddPinSheet({ find, onClose }: { find: Find; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const { runAction } = useExclusiveAction();
  const [question, setQuestion] = useState<{ position: Position; doubts: Doubt[] }>();

  function savePin(position: Position, shared?: boolean): Promise<void> {
    onClose();
    return dispatch(editFind(find.id, { position, shared }));
  }

  async function checkPin(position: Position): Promise<void> {
    const doubts = dispatch(listAddedDoubts(applyFindEdit(find, { position }, 0)));
    if (doubts.length > 0) setQuestion({ position, doubts });
    else await savePin(position);
  }

  if (question) {
    return (
      <DoubtfulEditSheet
        doubts={question.doubts}
        onAnswer={(shared) => runAction(() => savePin(question.position, shared))}
        onClose={() => setQuestion(undefined)}
      />
    );
  }
  return (
    <PinEditorSheet
      initialPosition={hasPosition(find) ? find : undefined}
      onConfirm={(position) => runAction(() => checkPin(position))}
      onClose={onClose}
    />
  );
}
