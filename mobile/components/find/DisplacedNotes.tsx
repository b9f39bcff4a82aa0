import type { Find } from '@leafmark/domain/finds';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppDispatch } from '../../hooks/useStore';
import { editFind } from '../../store';
import { Button } from '../base/Button';
import { Notice } from '../base/Notice';
import { Text } from '../base/Text';

export function DisplacedNotes({ find }: { find: Find }) {
  const dispatch = useAppDispatch();
  const { runAction } = useExclusiveAction();
  if (find.displacedNotes === undefined) return null;
  return (
    <Notice
      tone="warning"
      title="Two sets of notes didn’t fit together"
      message="The notes were also changed elsewhere. This text is kept on this device only. Copy what you need into the notes."
    >
      <Text selectable>{find.displacedNotes}</Text>
      <Button
        label="Delete this text"
        variant="destructive"
        compact
        onPress={() => runAction(() => dispatch(editFind(find.id, { displacedNotes: null })))}
      />
    </Notice>
  );
}
