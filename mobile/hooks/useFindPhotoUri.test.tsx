import { renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createFakeStoreServices } from '../../test/fakes/storeServices';
import { createStore } from '../store';
import { useFindPhotoUri } from './useFindPhotoUri';

it("never shows a previous Find's photo, and releases each one that it opened", async () => {
  const services = createFakeStoreServices();
  const release = jest.fn();
  services.photoStorage.open = (name, size) => Promise.resolve({ uri: `${size}/${name}`, release });
  const store = createStore(services);
  const { result, rerender, unmount } = renderHook(
    (photoLocalUri: string) => useFindPhotoUri({ photoLocalUri }, 'thumbnail'),
    {
      initialProps: 'a.jpg',
      wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
    },
  );
  await waitFor(() => expect(result.current).toBe('thumbnail/a.jpg'));

  rerender('b.jpg');
  expect(result.current).toBeUndefined();
  await waitFor(() => expect(result.current).toBe('thumbnail/b.jpg'));

  unmount();
  await services.clock.advance(0);
  expect(release).toHaveBeenCalledTimes(2);
});
