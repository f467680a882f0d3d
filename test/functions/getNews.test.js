import { MINUTE_MS } from '../../core/dates/calendarDate.js';
import { connectToServer } from '../support/emulatorDevice.js';
import { setUpTestServer } from '../support/serverHooks.js';

const server = setUpTestServer();

async function requestNews(language = 'en') {
  const { backend } = await connectToServer(server, await server.seedUser());
  return backend.callFunction('getNews', { language });
}

test('each language has its own list', async () => {
  await requestNews('en');

  const { entries } = await requestNews('it');

  expect(entries[0].title).toMatch(/^Esempio/);
});

test("a second user's request is served from the cache", async () => {
  await requestNews();
  await requestNews();

  expect(server.context.newsFeed.fetchCount).toBe(1);
});

test('fetches the feeds again after 10 minutes', async () => {
  await requestNews();
  server.context.clock.advanceBy(10 * MINUTE_MS);

  await requestNews();

  expect(server.context.newsFeed.fetchCount).toBe(2);
});

test('serves the last list as stale while the feeds fail', async () => {
  const firstList = await requestNews();
  server.context.clock.advanceBy(10 * MINUTE_MS);
  server.context.newsFeed.isFailing = true;

  expect(await requestNews()).toEqual({ ...firstList, isStale: true });
});

test('is unavailable when the feeds fail and nothing is cached', async () => {
  server.context.newsFeed.isFailing = true;

  await expect(requestNews()).rejects.toMatchObject({ code: 'serviceUnavailable' });
});

test('reports a language that has no feed', async () => {
  server.context.newsFeed.configuredLanguages = ['it'];

  await expect(requestNews('en')).rejects.toMatchObject({ code: 'newsNotConfigured' });
});

test('rejects an unsupported language', async () => {
  await expect(requestNews('fr')).rejects.toMatchObject({ code: 'invalidArgument' });
});
