import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildSampleNews } from '../fakes/sampleNews.js';
import { NOW_MS } from '../support/builders.js';
import { pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

const ENTRIES = buildSampleNews('en', NOW_MS);
const ARTICLE = {
  name: 'Article',
  params: { url: 'https://example.com/1', source: 'Sample news' },
};
const VIDEO = {
  name: 'Video',
  params: { videoId: 'sample-0001', title: 'Title', byline: 'Source' },
};

function buildResponse(entries = ENTRIES, isStale = false) {
  return { result: { entries, fetchedAt: NOW_MS, isStale } };
}

function renderNews(getNews = buildResponse(), scenario = {}) {
  return renderApp({ route: { name: 'News' }, functions: { getNews }, ...scenario });
}

afterEach(() => jest.useRealTimers());

describe('the list', () => {
  test('gives each entry its source and, when known, its age', async () => {
    await renderNews();

    const bylines = await screen.findAllByText(/^Sample (news|channel)/);

    expect(bylines.map((byline) => byline.props.children)).toEqual([
      'Sample news · 25 min ago',
      'Sample channel · 3 hours ago',
      'Sample news · 7 hours ago',
      'Sample news · 2 days ago',
      'Sample channel · 19 Dec 2026',
      'Sample news',
    ]);
  });

  test("is requested in the app's language", async () => {
    const { backend } = await renderNews(buildResponse(), { language: 'it' });

    expect(backend.calls).toContainEqual({ name: 'getNews', data: { language: 'it' } });
  });

  test('can be narrowed to videos', async () => {
    await renderNews();

    await pressByRole('radio', 'Videos');

    expect(screen.getAllByRole('button', { name: /Sample:/ })).toHaveLength(2);
  });

  test('loads new entries on pull to refresh', async () => {
    const { backend } = await renderNews(buildResponse([]));
    backend.functions.getNews = buildResponse();

    await act(async () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh'));

    expect(screen.getByText(ENTRIES[0].title)).toBeOnTheScreen();
  });

  test('shows a skeleton while it loads', async () => {
    await renderNews({ isPending: true });

    expect(screen.getByRole('progressbar')).toBeVisible();
  });

  test.each([
    ['it is empty', buildResponse([]), 'No news yet'],
    ['no source is configured', { errorCode: 'newsNotConfigured' }, 'News isn’t available'],
    ['the server has only an old one', buildResponse(ENTRIES, true), /^Couldn’t update/],
  ])('says when %s', async (description, response, expectedText) => {
    await renderNews(response);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('loads on Retry after a failure', async () => {
    const { backend } = await renderNews({ errorCode: 'serviceUnavailable' });
    backend.functions.getNews = buildResponse();

    await pressButton('Retry');

    expect(screen.getByText(ENTRIES[0].title)).toBeOnTheScreen();
  });

  test('reopens offline with the last entries and their time', async () => {
    const { network } = await renderNews();
    await pressButton('Back');
    await act(async () => network.setOnline(false));

    await pressByRole('tab', 'Tools');
    await pressButton(/^News/);

    expect(await screen.findByText(/^Offline · list as of 8 Jan.* 09:41/)).toBeVisible();
    expect(screen.getByText(ENTRIES[0].title)).toBeOnTheScreen();
  });

  test('first opened offline, loads when the connection returns', async () => {
    const { network } = await renderNews(buildResponse(), { isOnline: false });
    await screen.findByRole('heading', { name: 'You’re offline' });

    await act(async () => network.setOnline(true));

    expect(await screen.findByText(ENTRIES[0].title)).toBeOnTheScreen();
  });

  test.each([
    ['an article in the reader', /central banks/, 'Web page https://example.com/sample/1'],
    ['a video in the player', /sovereign is struck/, 'Video sample-0001'],
  ])('opens %s', async (description, entryName, expectedText) => {
    await renderNews();

    await pressButton(entryName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe.each([
  {
    route: ARTICLE,
    contentText: 'Web page https://example.com/1',
    externalUrl: 'https://example.com/1',
  },
  {
    route: VIDEO,
    contentText: 'Video sample-0001',
    externalUrl: 'https://www.youtube.com/watch?v=sample-0001',
  },
])('the $route.name screen', ({ route, contentText, externalUrl }) => {
  test('shows progress until its content is ready', async () => {
    await renderApp({ route, embedStatus: 'pending' });

    expect(screen.getByRole('progressbar')).toBeVisible();
  });

  test('loads on Retry after a failure', async () => {
    const { embeds } = await renderApp({ route, embedStatus: 'failed' });
    embeds.status = 'ready';

    await pressButton('Retry');

    expect(screen.getByText(contentText)).toBeVisible();
  });

  test('offers another app after a failure', async () => {
    const { links } = await renderApp({ route, embedStatus: 'failed' });

    await pressButton(/^Open in/);

    expect(links.openedUrls).toEqual([externalUrl]);
  });

  test('opened offline, loads when the connection returns', async () => {
    const { network } = await renderApp({ route, isOnline: false });
    await screen.findByRole('heading', { name: 'You’re offline' });

    await act(async () => network.setOnline(true));

    expect(screen.getByText(contentText)).toBeVisible();
  });
});

test('a video that never loads fails after 30 seconds', async () => {
  await renderNews(buildResponse(), { embedStatus: 'pending' });
  await screen.findByText(ENTRIES[1].title);
  jest.useFakeTimers();
  await pressButton(/sovereign is struck/);

  await act(async () => jest.advanceTimersByTime(30_000));

  expect(screen.getByRole('heading', { name: 'Couldn’t play the video' })).toBeVisible();
});
