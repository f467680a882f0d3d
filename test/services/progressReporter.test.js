import { forEachInChunks } from '../../core/import/forEachInChunks.js';
import { createProgressReporter } from '../../src/services/imports/progressReporter.js';

const ELEMENTS = Array(1000).fill(null);

afterEach(() => jest.restoreAllMocks());

test('a chunked operation reports progress at least every 50 ms', async () => {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  const reportTimesMs = [0];
  const onProgress = createProgressReporter(new AbortController().signal, () =>
    reportTimesMs.push(nowMs),
  );

  await forEachInChunks(ELEMENTS, () => (nowMs += 0.25), onProgress);

  const gapsMs = [...reportTimesMs.slice(1), nowMs].map(
    (timeMs, index) => timeMs - reportTimesMs[index],
  );
  expect(Math.max(...gapsMs)).toBeLessThanOrEqual(50);
});

test('aborting the signal stops a chunked operation', async () => {
  const controller = new AbortController();
  const visit = jest.fn(() => controller.abort());

  const operation = forEachInChunks(
    ELEMENTS,
    visit,
    createProgressReporter(controller.signal, () => {}),
  );

  await expect(operation).rejects.toMatchObject({ code: 'cancelled' });
  expect(visit.mock.calls.length).toBeLessThan(ELEMENTS.length);
});
