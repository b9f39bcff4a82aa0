import type { Find } from '@leafmark/domain/finds';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '../../hooks/showToast';
import { useAppDispatch } from '../../hooks/useStore';
import { addSimilarTree } from '../../store';
import { Button } from '../base/Button';
import { getFindTitle } from '../find/labels';
import { NewFindSheet } from '../find/NewFindSheet';

export function SimilarTreeButton({ find }: { find: Find }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const subject = getFindTitle(find) + (find.site === undefined ? '' : ` at ${find.site}`);

  async function addFind(): Promise<string> {
    const findId = await dispatch(addSimilarTree(find.id));
    // Replacing keeps the stack short along a street of trees.
    navigation.dispatch(StackActions.replace('FindDetail', { findId }));
    showToast('success', 'Next tree saved', `${subject}.`);
    return findId;
  }

  return (
    <>
      <Button
        label="Another of these"
        icon="plus"
        variant="plain"
        compact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NewFindSheet
          title="Are you at the next tree?"
          message={`It will be saved as another ${subject}.`}
          addFind={addFind}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
