import { locateDevice } from '../../src/services/dealers/locateDevice.js';

afterEach(() => jest.useRealTimers());

test('a position that never arrives fails after 15 seconds', async () => {
  jest.useFakeTimers();
  const location = {
    getPermissionStatus: async () => 'granted',
    getPosition: () => new Promise(() => {}),
  };

  const result = locateDevice({ location }, { canPrompt: false });
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: 'failed', position: null });
});
