import type { Viewfinder } from '@leafmark/domain/photo';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { addRecognitionPhoto, replacePhoto } from '../store';
import { showCaptureError, takePictureWithTimeout, type CaptureControls } from './captureControls';
import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Gives the Find `findId` a camera or gallery photo with `savePhoto`, and returns to its `returnRoute`. */
export function useSinglePhotoCapture(
  findId: string,
  savePhoto: typeof addRecognitionPhoto | typeof replacePhoto,
  returnRoute: 'Results' | 'FindDetail',
): CaptureControls {
  const { gallery, preparePhoto } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runAction, isRunning } = useExclusiveAction(showCaptureError);

  async function addPhoto(uri: string, viewfinder?: Viewfinder): Promise<void> {
    await dispatch(savePhoto(findId, await preparePhoto(uri, viewfinder)));
    if (navigation.isFocused())
      navigation.dispatch(StackActions.popTo(returnRoute, { findId }, { merge: true }));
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
