import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  EMAIL,
  EXACT_POSITION,
  HOUR_MS,
  launchApp,
  OTHER_EMAIL,
  restartApp,
} from '../../../test/support/storeHarness';
import {
  deleteFind,
  editFind,
  selectAccount,
  selectOutstandingDeletions,
  selectSettings,
  signOut,
  undoDeletion,
  updateSettings,
} from '..';

const EMAILS = [EMAIL, OTHER_EMAIL];
const FAILURES = ['lostReply', 'internal_error', 'timeout', 'lostReply', 'server_busy'] as const;

const stepArbitrary = fc.record({
  // prettier-ignore
  type: fc.constantFrom(
    'create', 'create', 'edit', 'toggleShared', 'toggleIdentified', 'delete', 'deleteAndUndo', 'setPrecision',
    'signIn', 'signIn', 'signOut', 'expireSessions', 'fail', 'fail', 'pause', 'resume', 'setOnline', 'wait', 'restart',
  ),
  index: fc.nat(59),
});

interface ExpectedFind {
  label?: string;
  isShared: boolean;
  isIdentified: boolean;
  ownerEmail?: string;
}

it('ends with each account holding exactly the Finds that should be shared', async () => {
  let sharedFindCount = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
      fc.boolean(),
      async (steps, hasSecondTab) => {
        let app = await launchApp();
        const { server, device } = app;
        if (hasSecondTab) await launchApp(device);
        const expectedFinds = new Map<string, ExpectedFind>();
        const resumers: (() => void)[] = [];
        const resumeRequests = () => resumers.splice(0).forEach((resume) => resume());
        const signIn = async (email: string) => {
          await app.signIn(email);
          for (const expected of expectedFinds.values()) if (expected.isShared) expected.ownerEmail ??= email;
        };

        for (const [stepIndex, { type, index }] of steps.entries()) {
          await app.advance(0);
          const activeEmail = selectAccount(app.getState())?.displayLabel;
          const [findId, expected] = [...expectedFinds][index % expectedFinds.size] ?? [];
          if (type === 'create') {
            expectedFinds.set(await app.shareFind(), {
              isShared: true,
              isIdentified: true,
              ownerEmail: activeEmail,
            });
          } else if (type === 'edit' && expected) {
            expected.label = `Step ${stepIndex}`;
            await app.dispatch(editFind(findId, { label: expected.label }));
          } else if (type === 'toggleShared' && expected) {
            expected.isShared = !expected.isShared;
            expected.ownerEmail = expected.isShared ? activeEmail : undefined;
            await app.dispatch(editFind(findId, { shared: expected.isShared }));
          } else if (type === 'toggleIdentified' && expected) {
            expected.isIdentified = !expected.isIdentified;
            await app.dispatch(
              editFind(findId, { speciesId: expected.isIdentified ? 'quercus-robur' : null }),
            );
          } else if (type === 'delete' && expected) {
            await app.dispatch(deleteFind(findId));
            expectedFinds.delete(findId);
          } else if (type === 'deleteAndUndo' && expected) {
            await app.dispatch(deleteFind(findId));
            await app.advance(index * 80);
            await app.dispatch(undoDeletion(findId));
          } else if (type === 'setPrecision') {
            await app.dispatch(updateSettings({ locationPrecision: index % 2 ? 'km1' : 'exact' }));
          } else if (type === 'pause') {
            // A paused request that outlives a restart reaches the server late.
            resumers.push(server.pauseNext((['putFind', 'uploadPhoto', 'listFinds'] as const)[index % 3]));
          } else if (type === 'signIn') await signIn(EMAILS[index % 2]).catch(() => {});
          else if (type === 'signOut') await app.dispatch(signOut());
          else if (type === 'expireSessions') server.expireSessions();
          else if (type === 'fail')
            server.failNext('any', FAILURES[index % FAILURES.length], 1 + (index % 4));
          else if (type === 'resume') resumeRequests();
          else if (type === 'setOnline') device.setOnline(index % 3 > 0);
          else if (type === 'wait') await app.advance(index * 1000);
          else if (type === 'restart') app = await restartApp(app);
        }

        resumeRequests();
        await app.advance(0);
        server.clearFailures();
        device.setOnline(true);
        device.connectivity.emitForeground();
        for (const email of EMAILS) {
          await signIn(email);
          await app.advance(HOUR_MS);
        }

        for (const email of EMAILS) {
          const shared = [...expectedFinds].filter(
            ([, find]) => find.isIdentified && find.ownerEmail === email,
          );
          const remoteFinds = server.getFinds(email);
          expect(
            remoteFinds.map(({ id, label, photoRemoteKey }) => [
              id,
              label,
              photoRemoteKey,
              app.getFind(id)?.syncState,
            ]),
          ).toEqual(shared.map(([id, { label }]) => [id, label, `photo-${id}`, 'synced']));
          if (selectSettings(app.getState()).locationPrecision === 'km1') {
            expect(remoteFinds.filter(({ lat }) => lat !== 51.49)).toEqual([]);
          }
          sharedFindCount += shared.length;
        }
        expect(
          app
            .getFinds()
            .map(({ id, lat }) => [id, lat])
            .reverse(),
        ).toEqual([...expectedFinds.keys()].map((id) => [id, EXACT_POSITION.lat]));
        expect(selectOutstandingDeletions(app.getState())).toEqual([]);
        expect(device.loggedErrors).toEqual([]);
      },
    ),
    { seed: 5, numRuns: 200 },
  );
  expect(sharedFindCount).toBeGreaterThan(100);
});
