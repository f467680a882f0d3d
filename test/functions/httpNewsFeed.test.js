import { createNewsAdapters } from '../../functions/news/adapters.js';
import { createHttpNewsFeed } from '../../functions/news/httpNewsFeed.js';
import { startLoopbackServer } from '../support/loopbackServer.js';

let feedServer;
let responses;
let warnings;

beforeEach(async () => {
  warnings = [];
  feedServer = await startLoopbackServer(({ path }) => responses[Number(path.slice(1))]);
});

afterEach(() => feedServer.stop());

/** Serves each of `feedResponses` as one feed and fetches them all. */
function fetchEntries(feedResponses, timeoutMs = 30_000) {
  responses = feedResponses;
  return createHttpNewsFeed({
    feedUrlsByLanguage: { it: responses.map((response, index) => `${feedServer.url}/${index}`) },
    timeoutMs,
    logWarning: (message) => warnings.push(message),
  }).fetchEntries('it');
}

async function fetchTitles(feedResponses) {
  return (await fetchEntries(feedResponses)).map(({ title }) => title);
}

function buildRssItem({ title = 'Oro', link = 'https://news.example/1', extraXml = '' } = {}) {
  return `<item><title>${title}</title><link>${link}</link>${extraXml}</item>`;
}

function buildRss(...items) {
  return `<rss version="2.0"><channel><title>Metalli</title>${items.map(buildRssItem).join('')}</channel></rss>`;
}

function buildAtom(entryXml) {
  return `<feed xmlns="http://www.w3.org/2005/Atom" xmlns:media="http://search.yahoo.com/mrss/"
    xmlns:yt="http://www.youtube.com/xml/schemas/2015"><title>Canale</title>
    <entry><id>1</id><link rel="self" href="https://news.example/self"/>
    <link href="https://news.example/1"/>${entryXml}</entry></feed>`;
}

function buildDatedItem(title, dateText) {
  return {
    title,
    link: `https://news.example/${title}`,
    extraXml: `<pubDate>${dateText}</pubDate>`,
  };
}

test('reads an RSS item', async () => {
  const extraXml = `<pubDate>Fri, 08 Jan 2027 09:00:00 +0100</pubDate>
    <enclosure url="https://news.example/1.jpg" type="image/jpeg" length="1"/>`;

  expect(await fetchEntries([{ body: buildRss({ extraXml }) }])).toEqual([
    {
      title: 'Oro',
      source: 'Metalli',
      url: 'https://news.example/1',
      imageUrl: 'https://news.example/1.jpg',
      videoId: null,
      publishedAt: Date.parse('2027-01-08T08:00:00Z'),
    },
  ]);
});

test('reads an entry of a YouTube channel feed as a video', async () => {
  const body = buildAtom(`<title>Oro</title><yt:videoId>abcdefghi_-</yt:videoId>
    <published>2027-01-08T08:00:00+00:00</published>
    <media:group><media:thumbnail url="https://news.example/1.jpg"/></media:group>`);

  expect(await fetchEntries([{ body }])).toEqual([
    {
      title: 'Oro',
      source: 'Canale',
      url: 'https://news.example/1',
      imageUrl: 'https://news.example/1.jpg',
      videoId: 'abcdefghi_-',
      publishedAt: Date.parse('2027-01-08T08:00:00Z'),
    },
  ]);
});

test('ignores a malformed video id', async () => {
  const body = buildAtom("<title>Oro</title><yt:videoId>not 'an id'</yt:videoId>");

  expect(await fetchEntries([{ body }])).toMatchObject([{ videoId: null }]);
});

test.each([
  ['RSS CDATA', buildRss({ title: '<![CDATA[L&#8217;oro <b>è</b> su & giù]]>' })],
  ['RSS entities', buildRss({ title: 'L&#x2019;oro &egrave; su &amp;\n gi&#249;' })],
  ['Atom CDATA', buildAtom('<title type="html"><![CDATA[L’oro <i>è</i> su &amp; giù]]></title>')],
  ['Atom entities', buildAtom('<title>L&#8217;oro &#232; su &amp; giù</title>')],
])('turns a title with %s into plain text', async (description, body) => {
  expect(await fetchTitles([{ body }])).toEqual(['L’oro è su & giù']);
});

describe.each([
  ['RSS', buildRss({ title: 'Più qualità' })],
  ['Atom', buildAtom('<title>Più qualità</title>')],
])('%s', (formatName, xml) => {
  test.each([
    ['UTF-8 by default', Buffer.from(xml), {}],
    ['UTF-16 with a byte order mark', Buffer.from(`\ufeff${xml}`, 'utf16le'), {}],
    [
      'ISO-8859-1 named in the XML declaration',
      Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${xml}`, 'latin1'),
      { 'content-type': 'text/xml' },
    ],
    [
      'Windows-1252 named in the Content-Type header',
      Buffer.from(xml, 'latin1'),
      { 'content-type': 'text/xml; charset=windows-1252' },
    ],
  ])('decodes %s', async (description, body, headers) => {
    expect(await fetchTitles([{ body, headers }])).toEqual(['Più qualità']);
  });

  test('an entry without a date gets no invented one', async () => {
    expect(await fetchEntries([{ body: xml }])).toMatchObject([{ publishedAt: null }]);
  });
});

test('merges feeds from the newest entry, with undated entries last', async () => {
  const titles = await fetchTitles([
    { body: buildRss(buildDatedItem('undated', 'ieri'), buildDatedItem('older', '2027-01-01')) },
    { body: buildRss(buildDatedItem('newer', '2027-01-02')) },
  ]);

  expect(titles).toEqual(['newer', 'older', 'undated']);
});

test('lists a link once when two feeds carry it', async () => {
  expect(await fetchTitles([{ body: buildRss({}) }, { body: buildRss({}) }])).toEqual(['Oro']);
});

test.each(['http://news.example/1', 'tel:123', '/1', ''])(
  'omits an entry whose link is "%s"',
  async (link) => {
    expect(await fetchEntries([{ body: buildRss({ link }) }])).toEqual([]);
  },
);

test('keeps 20 entries of one feed', async () => {
  const items = Array.from({ length: 25 }, (_, index) => buildDatedItem(index, '2027-01-01'));

  expect(await fetchEntries([{ body: buildRss(...items) }])).toHaveLength(20);
});

test('a feed without entries gives an empty list', async () => {
  expect(await fetchEntries([{ body: buildRss() }])).toEqual([]);
});

test('one failing feed does not discard the others', async () => {
  expect(await fetchTitles([{ status: 500 }, { body: buildRss({}) }])).toEqual(['Oro']);
});

test('logs a failing feed by its index, without its URL', async () => {
  await fetchEntries([{ body: buildRss({}) }, { status: 404 }]);

  expect(warnings).toEqual(['news feed 1 of language it: the response status is HTTP 404']);
});

test.each([
  ['fails', { status: 503 }],
  ['is empty', { body: '' }],
  ['is a web page', { body: '<html><body>Moved</body></html>' }],
  ['exceeds 5 MB', { body: buildRss({ extraXml: ' '.repeat(5_000_000) }) }],
])('is unavailable when the only feed %s', async (description, response) => {
  await expect(fetchEntries([response])).rejects.toMatchObject({ code: 'serviceUnavailable' });
});

test('is unavailable when the only feed never responds', async () => {
  await expect(fetchEntries([null], 50)).rejects.toMatchObject({ code: 'serviceUnavailable' });
});

test('only a language with feed URLs is configured', () => {
  const { newsFeed } = createNewsAdapters({ NEWS_FEED_URLS_IT: `${feedServer.url}/0` });

  expect(['en', 'it'].filter(newsFeed.isConfigured)).toEqual(['it']);
});
