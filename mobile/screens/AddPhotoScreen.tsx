import { MissingFindScreen } from '../components/find/MissingFindScreen';
import { CaptureView } from '../components/identify/CaptureView';
import { PART_LABELS } from '../components/identify/partLabels';
import { useSinglePhotoCapture } from '../hooks/useSinglePhotoCapture';
import { useAppSelector } from '../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';
import { addRecognitionPhoto, selectFindById } from '../store';

export function AddPhotoScreen({ route }: StackScreenProps<'AddPhoto'>) {
  const { findId, part } = route.params;
  const controls = useSinglePhotoCapture(findId, addRecognitionPhoto, 'Results');
  const hasFind = useAppSelector((state) => selectFindById(state, findId) !== undefined);
  // On web `part` comes from the URL.
  const { frameHint } = Object.hasOwn(PART_LABELS, part) ? PART_LABELS[part] : PART_LABELS.leaf;

  if (!hasFind) return <MissingFindScreen />;
  return (
    <CaptureView title="Add another photo" frameHint={frameHint} controls={controls} purpose="addToFind" />
  );
}
