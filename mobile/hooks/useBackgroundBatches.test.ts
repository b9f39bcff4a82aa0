import { pauseBackgroundBatches, startBackgroundBatches } from './useBackgroundBatches';

jest.useFakeTimers();

it('runs no batch just after a tap, then runs the rest', () => {
  const runBatch = jest.fn().mockReturnValueOnce(false).mockReturnValue(true);
  startBackgroundBatches(runBatch);
  jest.runOnlyPendingTimers();
  pauseBackgroundBatches();
  jest.advanceTimersByTime(500);
  expect(runBatch).toHaveBeenCalledTimes(1);

  jest.runAllTimers();
  expect(runBatch).toHaveBeenCalledTimes(2);
});
