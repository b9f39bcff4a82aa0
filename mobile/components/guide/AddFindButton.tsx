import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '../../hooks/showToast';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { addManualFind, attachPosition } from '../../store';
import { Button } from '../base/Button';
import { Sheet } from '../base/Sheet';
import { Text } from '../base/Text';

/** Asks before using the position, because a Find added from the sofa must not pin the user's home. */
export function AddFindButton({ speciesId }: { speciesId: string }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { location } = useServices();
  const { runAction, isRunning } = useExclusiveAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function addFind(): Promise<string> {
    setIsSheetOpen(false);
    const findId = await dispatch(addManualFind({ speciesId }));
    navigation.navigate('FindDetail', { findId });
    showToast('success', 'Saved to your collection');
    return findId;
  }

  async function addFindAtCurrentPosition(): Promise<void> {
    const findId = await addFind();
    await location.permission.request();
    const position = await location.getCurrentPosition();
    if (position) await dispatch(attachPosition(findId, position));
    else
      showToast('error', 'Couldn’t get your position', 'The find is saved. You can place its pin yourself.');
  }

  return (
    <>
      <Button
        label="Add a find"
        icon="plus"
        compact
        loading={isRunning}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Are you at the tree?" onClose={() => setIsSheetOpen(false)}>
          <Text>If you saw it somewhere else, you can place its pin afterwards.</Text>
          <Button
            label="Yes, pin it here"
            icon="crosshairs-gps"
            onPress={() => runAction(addFindAtCurrentPosition)}
          />
          <Button label="No, add without a pin" variant="secondary" onPress={() => runAction(addFind)} />
        </Sheet>
      )}
    </>
  );
}
