// Judges a run from what users did and saw and what crossed the network. It never reads a record's sync part.
import { selectSettings } from '../../mobile/store/index.ts';
import type { FakeSharingServer } from '../fakes/sharingServer.ts';
import type { TestApp } from '../support/storeHarness.ts';
import type { Exchange } from './device.ts';

export type Rule = 'convergence' | 'noLostEdit' | 'noRepublication' | 'noExactPosition' | 'accountIsolation';

const isExact = ({ lat }: { lat?: number }) => lat !== undefined && lat !== Number(lat.toFixed(2));

/** Each value that a user sets is unique, so it identifies its edit. */
export const getFieldValues = (find) => ({
  label: find.label,
  girthCm: find.girthCm,
  position: find.lat?.toFixed(2),
});

function createFindLog() {
  return {
    isEverDeleted: false,
    /** The last choice in real time, which no device knows. */
    isWithdrawn: false,
    isPinRemoved: false,
    notes: [] as { deviceIndex: number; line: string }[],
    replacedValues: [] as { deviceIndex: number; field: string; value: unknown }[],
    /** A restore has copied these unsent values to a second device, so each is two concurrent edits. */
    copiedValues: new Set<unknown>(),
    /** Those since the Find was last published. */
    tombstones: [] as { deviceIndex: number; revision: number }[],
    seenTombstoneRevisions: [0, 0, 0],
    /** By device, the newest tombstone that it had seen when its user last chose to share. */
    shareRevisions: [-1, -1, -1],
  };
}

export function createOracle(server: FakeSharingServer) {
  const violations: { rule: Rule; detail: string }[] = [];
  const findLogs = new Map<string, ReturnType<typeof createFindLog>>();
  const precisionChoices: { email: string; precision: string }[] = [];
  const checkRule = (rule: Rule, isKept: unknown, detail: string) =>
    isKept || violations.push({ rule, detail });
  const getLog = (email: string, findId: string) => findLogs.get(`${email} ${findId}`) ?? createFindLog();

  function checkExchange(
    deviceIndex: number,
    email: string,
    { method, args, result, isDelivered }: Exchange,
  ) {
    const isAccepted = !(result instanceof Error);
    const log = getLog(email, args[1]);
    if (method === 'withdrawFind' && isAccepted)
      log.tombstones.push({ deviceIndex, revision: result.revision });
    if (
      method === 'putFind' &&
      isAccepted &&
      args[2].baseRevision === (log.tombstones.at(-1)?.revision ?? 0)
    ) {
      const foreignRevision =
        log.tombstones.findLast((other) => other.deviceIndex !== deviceIndex)?.revision ?? 0;
      checkRule(
        'noRepublication',
        log.shareRevisions[deviceIndex] >= foreignRevision,
        `device ${deviceIndex} published without a choice`,
      );
      log.tombstones = [];
    }
    for (const change of isDelivered ? (result?.changes ?? [result?.current ?? result]) : []) {
      if (change?.reason) getLog(email, change.id).seenTombstoneRevisions[deviceIndex] = change.revision;
    }
  }

  function checkIsolation(email: string, app: TestApp) {
    for (const { id } of [...app.getFinds(), ...server.getFinds(email)])
      checkRule('accountIsolation', findLogs.has(`${email} ${id}`), `${email} has another account's Find`);
    const hasChosenExact = precisionChoices.some(
      (choice) => choice.email === email && choice.precision === 'exact',
    );
    const { locationPrecision } = selectSettings(app.getState());
    checkRule(
      'accountIsolation',
      hasChosenExact || locationPrecision === 'km1',
      `${email} never chose exact`,
    );
  }

  function checkEdits(email: string, find, isRelevant: (edit: { deviceIndex: number }) => boolean) {
    const log = getLog(email, find.id);
    for (const { line } of log.notes.filter(isRelevant))
      checkRule('noLostEdit', find.notes?.includes(line), `the notes lack ${line}`);
    for (const { field, value } of log.replacedValues.filter(isRelevant)) {
      const isExempt = log.copiedValues.has(value) || (field === 'position' && value === undefined);
      checkRule(
        'noLostEdit',
        isExempt || getFieldValues(find)[field] !== value,
        `${field} is ${value} again`,
      );
    }
  }

  /** Every device has synced `email` until nothing changed. */
  function checkSettled(deviceIndex: number, email: string, app: TestApp) {
    const records = server.getFinds(email);
    const describeFinds = (finds) =>
      finds
        .map((find) => JSON.stringify([find.id, find.notes, getFieldValues(find)]))
        .sort()
        .join();
    const sharedFinds = app.getFinds().filter(({ id }) => app.getStatus(id) !== 'private');
    checkRule(
      'convergence',
      describeFinds(sharedFinds) === describeFinds(records),
      `device ${deviceIndex} differs`,
    );
    checkRule(
      'convergence',
      sharedFinds.every(({ id }) => app.getStatus(id) === 'synced'),
      'work is still queued',
    );

    for (const [key, log] of findLogs) {
      const [owner, findId] = key.split(' ');
      if (owner !== email) continue;
      const record = records.find(({ id }) => id === findId);
      checkRule('noRepublication', !(record && log.isWithdrawn), 'a withdrawn Find is published');
      if (log.isEverDeleted) continue;
      checkRule(
        'noRepublication',
        !log.isPinRemoved || record?.lat === undefined,
        'a removed pin is published',
      );
      checkEdits(
        email,
        app.getFind(findId) ?? { id: findId },
        (edit) => Boolean(record) || edit.deviceIndex === deviceIndex,
      );
    }

    if (precisionChoices.findLast((choice) => choice.email === email)?.precision === 'exact') return;
    checkRule('noExactPosition', !records.some(isExact), 'a record is exact');
    checkRule(
      'noExactPosition',
      selectSettings(app.getState()).locationPrecision === 'km1',
      'a device is exact',
    );
  }

  return {
    violations,
    precisionChoices,
    getLog,
    /** The user has created or restored the Find under `email`. */
    addFind: (email: string, findId: string) => findLogs.set(`${email} ${findId}`, getLog(email, findId)),
    checkExchange,
    checkIsolation,
    checkSettled,
  };
}
