import * as sync from '@leafmark/domain/sync';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { runSimulation, stepsArbitrary } from './simulation.ts';

const PARAMETERS = { seed: 11, numRuns: 200 };

const { faults } = vi.hoisted(() => ({ faults: new Map() }));

// Lets a test replace one of the store's calls into the sync rules.
vi.mock('@leafmark/domain/sync', async (importOriginal) => {
  const entries = Object.entries(await importOriginal<typeof sync>()).map(([name, original]) => [
    name,
    typeof original === 'function'
      ? (...args) => (faults.get(name)?.(original) ?? original)(...args)
      : original,
  ]);
  return Object.fromEntries(entries);
});
afterEach(() => faults.clear());

it('keeps every rule across three devices and two accounts', { timeout: 300_000 }, async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    expect(await runSimulation(steps)).toEqual({ violations: [], loggedErrors: [] });
  });
  await fc.assert(property, PARAMETERS);
});

const setSync = (record, changes) => ({ ...record, sync: { ...record.sync, ...changes } });

it.each([
  [
    'convergence',
    "another device's edits are dropped",
    'applyRemoteChange',
    (original) => (record, change) => {
      const merged = original(record, change);
      return merged.find && record.find ? { ...merged, find: record.find } : merged;
    },
  ],
  [
    'noLostEdit',
    'a merge has no base',
    'applyRemoteChange',
    (original) => (record, change) => original(setSync(record, { edits: undefined }), change),
  ],
  [
    'noRepublication',
    'a tombstone leaves the share switch on',
    'applyRemoteChange',
    (original) => (record, change) =>
      change.reason
        ? setSync(original(record, change), { shared: record.sync.shared })
        : original(record, change),
  ],
  [
    'noExactPosition',
    'precision stays on one device',
    'applySettingsEdit',
    () => (settings, edit) => ({ ...settings, ...edit }),
  ],
  [
    'accountIsolation',
    "a sign-in shows another account's records",
    'getVisibleRecord',
    (original) => (records, ownerId) =>
      original(records, ownerId) ??
      (records[0] && { find: records[0].find, sync: { ownerId, shared: false } }),
  ],
])('reports %s if %s', { timeout: 300_000 }, async (rule, _description, functionName, injectFault) => {
  expect(sync).toHaveProperty(functionName);
  faults.set(functionName, injectFault);
  let isReported = false;
  for (const steps of fc.sample(stepsArbitrary, PARAMETERS))
    isReported ||= (await runSimulation(steps)).violations.some((violation) => violation.rule === rule);
  expect(isReported).toBe(true);
});
