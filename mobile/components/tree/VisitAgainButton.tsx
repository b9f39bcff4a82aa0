import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '../../hooks/showToast';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppDispatch } from '../../hooks/useStore';
import { addVisit } from '../../store';
import { Button } from '../base/Button';
import { Sheet } from '../base/Sheet';
import { Text } from '../base/Text';

interface VisitAgainButtonProps {
  findId: string;
  /** Runs first, because the visit copies the stored Find. */
  saveDraft: () => Promise<void>;
}

export function VisitAgainButton({ findId: sourceId, saveDraft }: VisitAgainButtonProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runAction } = useExclusiveAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function startVisit(hasPhoto: boolean): Promise<void> {
    setIsSheetOpen(false);
    await saveDraft();
    const findId = await dispatch(addVisit(sourceId));
    navigation.navigate('FindDetail', { findId });
    if (hasPhoto) navigation.navigate('FindPhoto', { findId });
    else showToast('success', 'Today’s visit is saved');
  }

  return (
    <>
      <Button
        label="Visit again"
        icon="history"
        variant="secondary"
        compact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Back at this tree?" onClose={() => setIsSheetOpen(false)}>
          <Text>Add today’s visit to see how the tree changes. It keeps its name, site and pin.</Text>
          <Button
            label="Add with a photo"
            icon="camera-outline"
            onPress={() => runAction(() => startVisit(true))}
          />
          <Button
            label="Add without a photo"
            variant="secondary"
            onPress={() => runAction(() => startVisit(false))}
          />
        </Sheet>
      )}
    </>
  );
}
