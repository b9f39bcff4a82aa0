import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '../../hooks/showToast';
import { useAppDispatch } from '../../hooks/useStore';
import { addManualFind } from '../../store';
import { Button } from '../base/Button';
import { NewFindSheet } from '../find/NewFindSheet';

export function AddFindButton({ speciesId }: { speciesId: string }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function addFind(): Promise<string> {
    const findId = await dispatch(addManualFind({ speciesId }));
    navigation.navigate('FindDetail', { findId });
    showToast('success', 'Saved to your collection');
    return findId;
  }

  return (
    <>
      <Button label="Add a find" icon="plus" compact onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <NewFindSheet
          title="Are you at the tree?"
          message="If you saw it somewhere else, you can place its pin afterwards."
          addFind={addFind}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
