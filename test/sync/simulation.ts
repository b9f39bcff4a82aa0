import fc from 'fast-check';
import {
  addManualFind,
  deleteFind,
  editFind,
  selectAccount,
  signOut,
  undoDeletion,
  updateSettings,
} from '../../mobile/store/index.ts';
import { flushPromises } from '../fakes/clock.ts';
import { createFakeSharingServer } from '../fakes/sharingServer.ts';
import { EMAIL, EXACT_POSITION, OTHER_EMAIL, restartApp } from '../support/storeHarness.ts';
import { createDevice } from './device.ts';
import { createOracle, getFieldValues } from './oracle.ts';

const STEP_WEIGHTS = {
  create: 1,
  label: 4,
  girthCm: 1,
  notes: 3,
  position: 3,
  removePin: 1,
  share: 3,
  unshare: 2,
  delete: 1,
  deleteAndUndo: 1,
  backUp: 2,
  restore: 2,
  exact: 2,
  km1: 2,
  switchAccount: 1,
  signOut: 1,
  disconnect: 3,
  reconnect: 6,
  loseReply: 3,
  setClock: 1,
};

export const stepsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom(
      ...Object.entries(STEP_WEIGHTS).flatMap(([type, weight]) => Array(weight).fill(type)),
    ),
    deviceIndex: fc.nat(2),
    choice: fc.nat(5),
    /** The process is killed this many microtasks after the step, often in the middle of a request. */
    killTickCount: fc.oneof(
      { arbitrary: fc.constant(undefined), weight: 6 },
      { arbitrary: fc.nat(400), weight: 1 },
    ),
  }),
  { maxLength: 50, size: 'max' },
);

/** Drives three devices and two accounts through `steps`, lets them settle and returns the broken rules. */
export async function runSimulation(steps) {
  const server = createFakeSharingServer();
  const oracle = createOracle(server);
  const emails = [EMAIL, EMAIL, EMAIL];
  const devices = await Promise.all(
    emails.map((_email, index) =>
      createDevice(server, (exchange) => oracle.checkExchange(index, emails[index], exchange)),
    ),
  );
  const backups = [];

  async function switchAccount(deviceIndex: number, email: string) {
    const { app, reconnect } = devices[deviceIndex];
    await app.dispatch(signOut({ keepFinds: true }));
    await reconnect();
    emails[deviceIndex] = email;
    await app.signIn(email);
  }

  async function changeFind({ type, deviceIndex }, find, serial: number) {
    const { app } = devices[deviceIndex];
    const log = oracle.getLog(emails[deviceIndex], find.id);
    const isShared = app.getRecord(find.id)!.sync.shared;
    const values = {
      label: `Label ${serial}`,
      girthCm: serial + 1,
      position: { lat: 52.0012 + serial / 50, lng: -1.0012 },
    };
    if (type in values) {
      log.replacedValues.push({ deviceIndex, field: type, value: getFieldValues(find)[type] });
      if (type === 'position') log.isPinRemoved = false;
      await app.dispatch(editFind(find.id, { [type]: values[type] }));
    } else if (type === 'notes') {
      log.notes.push({ deviceIndex, line: `[${serial}]` });
      await app.dispatch(editFind(find.id, { notes: `${find.notes ?? ''}\n[${serial}]` }));
    } else if (type === 'removePin' && find.lat !== undefined) {
      log.isPinRemoved = true;
      await app.dispatch(editFind(find.id, { position: null }));
    } else if (type === 'share' && !isShared) {
      log.isWithdrawn = false;
      log.shareRevisions[deviceIndex] = log.seenTombstoneRevisions[deviceIndex];
      await app.dispatch(editFind(find.id, { shared: true }));
    } else if (type === 'unshare' && isShared) {
      log.isWithdrawn = true;
      await app.dispatch(editFind(find.id, { shared: false }));
    } else if (type.startsWith('delete')) {
      log.isEverDeleted = true;
      await app.dispatch(deleteFind(find.id));
      if (type === 'delete') return void (log.isWithdrawn ||= isShared);
      await flushPromises();
      if (isShared) log.shareRevisions[deviceIndex] = Infinity;
      await app.dispatch(undoDeletion(find.id));
    }
  }

  async function runAccountStep({ type, deviceIndex, choice }, serial: number) {
    const device = devices[deviceIndex];
    const email = emails[deviceIndex];
    if (type === 'create') {
      const findId = await device.app.dispatch(
        addManualFind({ speciesId: 'quercus-robur', position: EXACT_POSITION }),
      );
      oracle.addFind(email, findId);
      await changeFind({ type: 'share', deviceIndex }, { id: findId }, serial);
    } else if (type === 'exact' || type === 'km1') {
      oracle.precisionChoices.push({ email, precision: type });
      await device.app.dispatch(updateSettings({ locationPrecision: type }));
    } else if (type === 'restore' && backups.length > 0) {
      const { records, unsentIds } = backups[choice % backups.length];
      for (const { find } of records) {
        oracle.addFind(email, find.id);
        const copiedValues = unsentIds.includes(find.id)
          ? Object.values(getFieldValues(find)).filter(Boolean)
          : [];
        for (const value of copiedValues) oracle.getLog(email, find.id).copiedValues.add(value);
      }
      await device.app.advance(10_000);
      await device.restoreBackup(records);
    }
  }

  async function runStep(step, serial: number) {
    const { type, deviceIndex, choice } = step;
    const { app, faults, reconnect, createBackup } = devices[deviceIndex];
    const isSignedIn = selectAccount(app.getState()) !== undefined;
    const finds = app.getFinds().toSorted((first, second) => first.id.localeCompare(second.id));
    if (type === 'switchAccount') await switchAccount(deviceIndex, choice < 3 ? OTHER_EMAIL : EMAIL);
    else if (type === 'signOut') await app.dispatch(signOut({ keepFinds: true }));
    else if (type === 'disconnect') faults.isOffline = true;
    else if (type === 'reconnect') await (isSignedIn ? reconnect() : switchAccount(deviceIndex, EMAIL));
    else if (type === 'loseReply')
      faults.lostReplyMethod = ['withdrawFind', 'updateSettings'][choice] ?? 'putFind';
    else if (type === 'setClock') faults.clockErrorMs = (choice - 2.5) * 1e10;
    else if (type === 'backUp') {
      const unsentIds = finds.map(({ id }) => id).filter((id) => app.getStatus(id) !== 'synced');
      backups.push({ records: createBackup(), unsentIds });
    } else {
      if (finds.length > 0) await changeFind(step, finds[choice % finds.length], serial);
      if (isSignedIn) await runAccountStep(step, serial);
    }
  }

  await switchAccount(0, EMAIL);
  await runAccountStep({ type: 'create', deviceIndex: 0, choice: 0 }, 0);
  for (const deviceIndex of [1, 2]) await switchAccount(deviceIndex, EMAIL);

  for (const [serial, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    await runStep(step, serial);
    if (step.killTickCount !== undefined) {
      for (let tick = 0; tick < step.killTickCount; tick++) await Promise.resolve();
      device.app = await restartApp(device.app);
    }
    await flushPromises();
    oracle.checkIsolation(emails[step.deviceIndex], device.app);
  }

  for (const email of [EMAIL, OTHER_EMAIL].filter(server.hasAccount)) {
    for (const [deviceIndex, { app }] of devices.entries()) {
      if (selectAccount(app.getState())?.displayLabel !== email) await switchAccount(deviceIndex, email);
    }
    for (const { reconnect } of [...devices, ...devices, ...devices]) await reconnect();
    devices.forEach(({ app }, deviceIndex) => {
      oracle.checkIsolation(email, app);
      oracle.checkSettled(deviceIndex, email, app);
    });
  }
  const loggedErrors = devices.flatMap(({ app }) => app.device.loggedErrors);
  return { violations: oracle.violations, loggedErrors };
}
