import { MissingFindScreen } from '../components/find/MissingFindScreen';
import { CaptureView } from '../components/identify/CaptureView';
import { useSinglePhotoCapture } from '../hooks/useSinglePhotoCapture';
import { useAppSelector } from '../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';
import { replacePhoto, selectFindById } from '../store';

/** Adds or replaces the one photo that a Find keeps. */
export function FindPhotoScreen({ route }: StackScreenProps<'FindPhoto'>) {
  const { findId } = route.params;
  const controls = useSinglePhotoCapture(findId, replacePhoto, 'FindDetail');
  const hasFind = useAppSelector((state) => selectFindById(state, findId) !== undefined);

  if (!hasFind) return <MissingFindScreen />;
  return (
    <CaptureView
      title="Photo of your find"
      frameHint="The whole tree, or any part"
      controls={controls}
      purpose="addToFind"
    />
  );
}
