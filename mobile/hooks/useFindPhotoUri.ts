import type { Find } from '@leafmark/domain/finds';
import { useEffect, useState } from 'react';
import type { PhotoSize } from '../services/storeServices';
import { openPhoto } from '../store';
import { useAppDispatch } from './useStore';

/** Returns a URI to display, or `undefined` while it loads or if there is no photo. Lists use `thumbnail`. */
export function useFindPhotoUri(
  find: Pick<Find, 'photoLocalUri'> | undefined,
  size: PhotoSize,
): string | undefined {
  const dispatch = useAppDispatch();
  const name = find?.photoLocalUri;
  const [opened, setOpened] = useState<{ name: string; size: PhotoSize; uri: string }>();

  useEffect(() => {
    if (name === undefined) return undefined;
    let isCurrent = true;
    const pendingHandle = dispatch(openPhoto(name, size));
    void pendingHandle.then((handle) => {
      if (handle && isCurrent) setOpened({ name, size, uri: handle.uri });
    });
    return () => {
      isCurrent = false;
      setOpened(undefined);
      void pendingHandle.then((handle) => handle?.release());
    };
  }, [dispatch, name, size]);

  return opened && opened.name === name && opened.size === size ? opened.uri : undefined;
}
