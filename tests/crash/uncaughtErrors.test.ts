import { crashReporter, logUncaughtErrors } from '../../src/state/crashes';
import { useSaved } from '../../src/state/store';
import { startWithChild } from '../support/savedData';

afterEach(() => Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined }));

it("saves a handler's or timer's error before React Native ends the app", async () => {
  const { store } = await startWithChild('Sami');
  crashReporter.enable();
  const atTheEnd = new Promise((end) =>
    ErrorUtils.setGlobalHandler((_, isFatal) => end([isFatal, store.values.get('hurufi:crashes')])),
  );
  const stop = logUncaughtErrors();
  ErrorUtils.getGlobalHandler()(new Error('No clip for Sami'), true);
  expect(await atTheEnd).toEqual([true, expect.stringContaining('no clip for …')]);
  stop();
});

it("logs the rejections that Hermes' tracker reports in a release", async () => {
  await startWithChild();
  crashReporter.enable();
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
  const stop = logUncaughtErrors();
  enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, new Error('Late'));
  expect(useSaved.getState().crashes).toMatchObject([{ message: 'error: late' }]);
  stop();
});
