import type { Viewfinder } from '@leafmark/domain/photo';
import { StackActions, useNavigation } from '@react-navigation/native';
import { addRecognitionPhoto } from '../store';
import { showCaptureError, takePictureWithTimeout, type CaptureControls } from './captureControls';
import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Adds a camera or gallery photo to the pending Find `findId`, and returns to its Results. */
export function useExtraPhotoCapture(findId: string): CaptureControls {
  const { gallery, preparePhoto } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runAction, isRunning } = useExclusiveAction(showCaptureError);

  async function addPhoto(uri: string, viewfinder?: Viewfinder): Promise<void> {
    await dispatch(addRecognitionPhoto(findId, await preparePhoto(uri, viewfinder)));
    if (navigation.isFocused())
      navigation.dispatch(StackActions.popTo('Results', { findId }, { merge: true }));
  }

  return {
    captureFromCamera: (takePicture, viewfinder) =>
      runAction(async () => addPhoto(await takePictureWithTimeout(takePicture), viewfinder)),
    importFromGallery: () =>
      runAction(async () => {
        const [photo] = await gallery.pickPhotos({ allowsMultipleSelection: false });
        if (photo) await addPhoto(photo.uri);
      }),
    isBusy: isRunning,
  };
}
