import { getCaptureTime } from '@leafmark/domain/photo';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { GalleryPhoto } from '../services/photos/gallery';
import type { captureFind } from '../store';
import {
  describeCaptureError,
  showCaptureError,
  takePictureWithTimeout,
  type CaptureControls,
} from './captureControls';
import { showToast } from './showToast';
import { pauseBackgroundBatches } from './useBackgroundBatches';
import { useCoreLoader } from './useCore';
import { useExclusiveAction } from './useExclusiveAction';
import { useCaptureServices } from './useServices';
import { useShutterPosition } from './useShutterPosition';

/** Covers saving a photo, identifying it on the device and opening Results. */
const RECOGNITION_PAUSE_MS = 1500;

/** Turns each camera or gallery photo into a pending Find. One opens its Results, and several the collection. */
export function useCapture(): CaptureControls {
  const { gallery, preparePhoto } = useCaptureServices();
  const { getState, waitForCore } = useCoreLoader();
  const navigation = useNavigation();
  const requestPosition = useShutterPosition();
  const { runAction, isRunning } = useExclusiveAction(showCaptureError);
  const [progressLabel, setProgressLabel] = useState<string>();

  const saveFind = useCallback(
    async (capturedPhoto: Parameters<typeof captureFind>[0]) => {
      const isWaiting = typeof getState() === 'string';
      if (isWaiting) setProgressLabel('Saving… keep Leafmark open');
      const { store, capture } = await waitForCore();
      if (isWaiting) setProgressLabel(undefined);
      pauseBackgroundBatches(RECOGNITION_PAUSE_MS);
      return store.dispatch(capture.captureFind(capturedPhoto));
    },
    [getState, waitForCore],
  );

  const importPhotos = useCallback(
    async (photos: GalleryPhoto[]) => {
      const isInBatch = photos.length > 1;
      const importPhoto = async ({ uri, captureTime, position }: GalleryPhoto) =>
        saveFind({ ...captureTime, photo: await preparePhoto(uri), position, isInBatch });
      if (!photos[0]) return;
      if (!isInBatch)
        return navigation.navigate('Results', { findId: await importPhoto(photos[0]), isNewCapture: true });

      const errors: unknown[] = [];
      // One at a time: a decoded original takes about 50 MB.
      for (const [index, photo] of photos.entries()) {
        setProgressLabel(`Importing photo ${index + 1} of ${photos.length}…`);
        await importPhoto(photo).catch((error: unknown) => errors.push(error));
      }
      setProgressLabel(undefined);

      const importedCount = photos.length - errors.length;
      if (importedCount > 0 && navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Collection' });
      if (errors.length === 0)
        return showToast(
          'success',
          `${importedCount} photos imported`,
          'Open each one to review its matches.',
        );
      const [cause, advice] = describeCaptureError(errors[0]);
      showToast('error', `${importedCount} of ${photos.length} photos imported`, `${cause}. ${advice}`);
    },
    [navigation, preparePhoto, saveFind],
  );

  useEffect(() => {
    gallery.recoverPhotos().then(importPhotos).catch(showCaptureError);
  }, [gallery, importPhotos]);

  return {
    captureFromCamera: (takePicture, viewfinder) =>
      runAction(async () => {
        const time = getCaptureTime(new Date());
        const attachPositionTo = requestPosition();
        const photo = await preparePhoto(await takePictureWithTimeout(takePicture), viewfinder);
        const findId = await saveFind({ ...time, photo });
        attachPositionTo(findId);
        navigation.navigate('Results', { findId, isNewCapture: true });
      }),
    importFromGallery: () =>
      runAction(async () => importPhotos(await gallery.pickPhotos({ allowsMultipleSelection: true }))),
    isBusy: isRunning,
    progressLabel,
  };
}
