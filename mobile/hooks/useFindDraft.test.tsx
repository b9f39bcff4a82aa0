import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createFakeStoreServices } from '../../test/fakes/storeServices';
import {
  addManualFind,
  attachPosition,
  confirmSpecies,
  createStore,
  selectFindById,
  startApp,
} from '../store';
import { useFindDraft } from './useFindDraft';
import { useAppSelector } from './useStore';

async function renderDraft() {
  const store = createStore(createFakeStoreServices());
  await store.dispatch(startApp());
  const findId = await store.dispatch(addManualFind({ speciesId: 'quercus-robur' }));
  const { result } = renderHook(
    () => useFindDraft(useAppSelector((state) => selectFindById(state, findId))),
    {
      wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
    },
  );
  return { store, findId, result };
}

it('keeps a position fix and a species that were saved while the form was open', async () => {
  const { store, findId, result } = await renderDraft();
  act(() => result.current.updateDraft({ label: 'Gate', speciesId: null }));
  await act(() => store.dispatch(attachPosition(findId, { lat: 51.5, lng: -0.12 })));
  await act(() => store.dispatch(confirmSpecies(findId, 'taxus-baccata')));
  await act(() => result.current.saveDraft());

  expect(selectFindById(store.getState(), findId)).toMatchObject({
    label: 'Gate',
    lat: 51.5,
    speciesId: 'taxus-baccata',
  });
  expect(result.current.isDirty).toBe(false);
});

it('keeps text that is typed while a save is in progress', async () => {
  const { result } = await renderDraft();
  act(() => result.current.updateDraft({ label: 'Gate' }));
  await act(async () => {
    const saving = result.current.saveDraft();
    result.current.updateDraft({ label: 'Gatepost' });
    await saving;
  });

  expect(result.current).toMatchObject({ texts: { label: 'Gatepost' }, isDirty: true });
});
