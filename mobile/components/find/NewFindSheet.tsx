import { useCurrentPositionPin } from '../../hooks/useCurrentPositionPin';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { Button } from '../base/Button';
import { Sheet } from '../base/Sheet';
import { Text } from '../base/Text';

interface NewFindSheetProps {
  title: string;
  message: string;
  /** Saves and opens the Find, and resolves to its id. */
  addFind: () => Promise<string>;
  onClose: () => void;
}

/** Asks before using the position, because a Find added from the sofa must not pin the user's home. */
export function NewFindSheet({ title, message, addFind, onClose }: NewFindSheetProps) {
  const pinAtCurrentPosition = useCurrentPositionPin();
  const { runAction } = useExclusiveAction();

  async function submitAnswer(isAtTree: boolean): Promise<void> {
    onClose();
    const findId = await addFind();
    if (isAtTree) await pinAtCurrentPosition(findId);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Button
        label="Yes, pin it here"
        icon="crosshairs-gps"
        onPress={() => runAction(() => submitAnswer(true))}
      />
      <Button
        label="No, add without a pin"
        variant="secondary"
        onPress={() => runAction(() => submitAnswer(false))}
      />
    </Sheet>
  );
}
