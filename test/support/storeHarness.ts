import type { LocationPrecision, Position } from '@leafmark/domain/location';
import type { StoreServices } from '../../mobile/services/storeServices.ts';
import {
  captureFind,
  createStore,
  editFind,
  selectFindById,
  selectFinds,
  selectRecord,
  selectShareStatus,
  startApp,
  updateSettings,
  verifySignInCode,
} from '../../mobile/store/index.ts';
import { flushPromises } from '../fakes/clock.ts';
import { FAKE_SIGN_IN_CODE } from '../fakes/sharingServer.ts';
import { createFakeStoreServices, type FakeStoreServices } from '../fakes/storeServices.ts';

export const EMAIL = 'first@example.com';
export const OTHER_EMAIL = 'second@example.com';
export const EXACT_POSITION = { lat: 51.489366, lng: -0.119926, accuracyM: 8 };
export const HOUR_MS = 3_600_000;

type StorageListener = (keys: string[]) => void;
const storageListenersByDevice = new WeakMap<FakeStoreServices, Set<StorageListener>>();

/** One process or tab on `device`. After `kill`, its locks are released and none of its calls completes. */
function createProcess(device: FakeStoreServices) {
  let isKilled = false;
  let signalKilled = () => {};
  const killed = new Promise<void>((resolve) => (signalKilled = resolve));
  const neverSettled = () => new Promise<never>(() => {});

  const guardCall = <T>(call: () => Promise<T>): Promise<T> =>
    isKilled ? neverSettled() : call().finally(() => (isKilled ? neverSettled() : undefined));
  const guardListener =
    <Args extends unknown[]>(listener: (...args: Args) => void) =>
    (...args: Args) => {
      if (!isKilled) listener(...args);
    };
  const guardService = <T extends object>(service: T): T =>
    new Proxy(service, {
      get:
        (target, name) =>
        (...args: unknown[]) =>
          guardCall(() => (Reflect.get(target, name) as (...args: unknown[]) => Promise<unknown>)(...args)),
    });

  const storageListeners = storageListenersByDevice.get(device) ?? new Set();
  storageListenersByDevice.set(device, storageListeners);
  let ownListener: StorageListener | undefined;
  const { keyValueStorage, connectivity, clock, locks } = device;

  const services: StoreServices = {
    ...device,
    api: guardService(device.api),
    photoStorage: guardService(device.photoStorage),
    sessionStorage: guardService(device.sessionStorage),
    keyValueStorage: {
      readAll: () => guardCall(keyValueStorage.readAll),
      read: (keys) => guardCall(() => keyValueStorage.read(keys)),
      write: (entries) =>
        guardCall(async () => {
          await keyValueStorage.write(entries);
          for (const listener of storageListeners)
            if (listener !== ownListener) listener([...entries.keys()]);
        }),
      subscribe(listener) {
        const guarded = (ownListener = guardListener(listener));
        storageListeners.add(guarded);
        return () => storageListeners.delete(guarded);
      },
    },
    connectivity: {
      isOnline: connectivity.isOnline,
      onChange: (listener) => connectivity.onChange(guardListener(listener)),
      onForeground: (listener) => connectivity.onForeground(guardListener(listener)),
    },
    clock: { ...clock, setTimer: (callback, delayMs) => clock.setTimer(guardListener(callback), delayMs) },
    locks: {
      runExclusive: <T>(name: string, task: () => Promise<T>) =>
        guardCall(() =>
          locks.runExclusive(name, () => Promise.race([guardCall(task), killed as Promise<T>])),
        ),
    },
  };
  const kill = () => {
    isKilled = true;
    signalKilled();
  };
  return { services, kill };
}

/** Starts the store on `device`. A second call with the same device is another tab, or a restart after `kill`. */
export async function launchApp(device = createFakeStoreServices()) {
  const { services, kill } = createProcess(device);
  const store = createStore(services);
  await store.dispatch(startApp());
  await flushPromises();

  const capture = (position?: Position) =>
    store.dispatch(
      captureFind({
        photo: { uri: 'file:///cache/leaf.jpg', thumbnailUri: 'file:///cache/thumbnail.jpg' },
        capturedAt: new Date(device.clock.getTimeMs()).toISOString(),
        utcOffsetMinutes: 60,
        position,
      }),
    );

  return {
    device,
    server: device.server,
    kill,
    dispatch: store.dispatch,
    getState: () => store.getState(),
    getFinds: () => selectFinds(store.getState()),
    getFind: (findId: string) => selectFindById(store.getState(), findId),
    getRecord: (findId: string) => selectRecord(store.getState(), findId),
    getStatus: (findId: string) => selectShareStatus(store.getState(), findId),
    advance: device.clock.advance,
    capture,
    /** Dispatches `thunk` and lets the queues run. */
    async runAndSync(thunk: Parameters<typeof store.dispatch>[0]) {
      await store.dispatch(thunk);
      await flushPromises();
    },
    /** Captures, identifies and shares a Find, and lets the queues run. */
    async shareFind() {
      const findId = await capture(EXACT_POSITION);
      await flushPromises();
      await store.dispatch(editFind(findId, { speciesId: 'quercus-robur', shared: true }));
      await flushPromises();
      return findId;
    },
    async signIn(email = EMAIL) {
      await store.dispatch(verifySignInCode(email, FAKE_SIGN_IN_CODE));
      await flushPromises();
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

export function restartApp(app: TestApp): Promise<TestApp> {
  app.kill();
  return launchApp(app.device);
}

export async function launchSignedInApp(device?: FakeStoreServices): Promise<TestApp> {
  const app = await launchApp(device);
  await app.signIn();
  return app;
}

/** Two devices on one account, both with a Find that the first has shared. */
export async function launchTwoDevices(locationPrecision?: LocationPrecision) {
  const first = await launchSignedInApp();
  if (locationPrecision) await first.runAndSync(updateSettings({ locationPrecision }));
  const findId = await first.shareFind();
  const second = await launchSignedInApp(createFakeStoreServices(first.server));
  return { first, second, server: first.server, findId };
}
