import type { Find } from '@leafmark/domain/finds';
import { useState } from 'react';
import { MissingFindScreen } from '../components/find/MissingFindScreen';
import { FindEditor } from '../components/find/FindEditor';
import { getFindName } from '../components/find/labels';
import { AddPinSheet } from '../components/identify/AddPinSheet';
import { useDeleteFinds } from '../hooks/useDeleteFinds';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import { useGoBack } from '../hooks/useGoBack';
import { useAppSelector } from '../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';
import { selectFindById } from '../store';

export function FindDetailScreen({ navigation, route }: StackScreenProps<'FindDetail'>) {
  const goBack = useGoBack();
  const deleteFinds = useDeleteFinds();
  const { runAction } = useExclusiveAction();
  // Stays on display while the screen slides away.
  const [deletedFind, setDeletedFind] = useState<Find>();
  const find = useAppSelector((state) => selectFindById(state, route.params.findId)) ?? deletedFind;

  if (!find) return <MissingFindScreen />;

  const deleteAndLeave = async () => {
    setDeletedFind(find);
    if (await deleteFinds([find.id], `“${getFindName(find)}”`)) goBack();
    else setDeletedFind(undefined);
  };

  return (
    <>
      <FindEditor
        key={find.id}
        find={find}
        isDeleting={deletedFind !== undefined}
        onDelete={() => runAction(deleteAndLeave)}
      />
      {route.params.isPlacingPin && (
        <AddPinSheet find={find} onClose={() => navigation.setParams({ isPlacingPin: undefined })} />
      )}
    </>
  );
}
