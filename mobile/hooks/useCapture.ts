import { getCaptureTime, type Viewfinder } from '@leafmark/domain/photo';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { GalleryError, type GalleryPhoto } from '../services/photos/gallery';
import { UnreadableImageError } from '../services/photos/preparePhoto';
import { attachPosition, captureFind } from '../store';
import { showSaveError, showToast } from './showToast';
import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

function showCaptureError(error: unknown): void {
  if (error instanceof UnreadableImageError) {
    showToast(
      'error',
      'That file isn’t a photo Leafmark can open',
      'Choose a JPEG, HEIC, PNG or WebP picture.',
    );
  } else if (error instanceof GalleryError) {
    showToast('error', 'Couldn’t open that photo', 'If it is stored in the cloud, it needs a connection.');
  } else {
    showSaveError(error);
  }
}

/** Turns a camera or gallery photo into a pending Find and opens its Results. */
export function useCapture() {
  const { gallery, location, preparePhoto } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runAction, isRunning } = useExclusiveAction(showCaptureError);

  const importPhoto = useCallback(
    async ([galleryPhoto]: GalleryPhoto[]) => {
      if (!galleryPhoto) return;
      const { uri, captureTime, position } = galleryPhoto;
      const findId = await dispatch(
        captureFind({ ...captureTime, photo: await preparePhoto(uri), position }),
      );
      navigation.navigate('Results', { findId, isNewCapture: true });
    },
    [dispatch, navigation, preparePhoto],
  );

  useEffect(() => {
    gallery.recoverPhotos().then(importPhoto).catch(showCaptureError);
  }, [gallery, importPhoto]);

  /** `takePicture` resolves to the photo's URI. */
  function captureFromCamera(takePicture: () => Promise<string | undefined>, viewfinder: Viewfinder): void {
    runAction(async () => {
      const time = getCaptureTime(new Date());
      const pendingPosition = location.getCurrentPosition();
      const uri = await takePicture().catch(() => undefined);
      if (uri === undefined)
        return showToast('error', 'The camera didn’t take the photo', 'Wait a moment, then try again.');

      const findId = await dispatch(captureFind({ ...time, photo: await preparePhoto(uri, viewfinder) }));
      navigation.navigate('Results', { findId, isNewCapture: true });
      // Not awaited: a fix under trees can take many seconds.
      pendingPosition
        .then((position) => position && dispatch(attachPosition(findId, position)))
        .catch(showSaveError);
    });
  }

  const importFromGallery = () =>
    runAction(async () => importPhoto(await gallery.pickPhotos({ allowsMultipleSelection: false })));

  return { captureFromCamera, importFromGallery, isBusy: isRunning };
}

export type Capture = ReturnType<typeof useCapture>;
