import { parseFeed } from 'feedsmith';
import { DomUtils, parseDocument } from 'htmlparser2';
import { isHttpsUrl, isVideoId } from '../../core/links/webLinks.js';

const MAX_TITLE_LENGTH = 250;
const MAX_SOURCE_LENGTH = 50;
const MAX_URL_LENGTH = 1500;

function convertHtmlToText(html = '') {
  return DomUtils.innerText(parseDocument(html).children);
}

function getAtomText({ value = '', type = 'text' } = {}) {
  return type === 'text' ? value : convertHtmlToText(value);
}

function shortenText(text, maxLength) {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join('')}…`
    : characters.join('');
}

function listMediaImageUrls({ thumbnails = [], contents = [], groups = [] } = {}) {
  const images = contents.filter(({ medium, type }) => (medium ?? type)?.startsWith('image'));
  return [...thumbnails, ...images]
    .map(({ url }) => url)
    .concat(groups.flatMap(listMediaImageUrls));
}

function readRssFeed({ title, items = [] }) {
  return {
    source: convertHtmlToText(title),
    entries: items.map((item) => ({
      title: convertHtmlToText(item.title),
      urls: [item.link, item.guid?.isPermaLink !== false && item.guid?.value],
      imageUrls: [item.media, { contents: item.enclosures }].flatMap(listMediaImageUrls),
      dateText: item.pubDate ?? item.dc?.dates?.[0],
    })),
  };
}

function readAtomFeed({ title, entries = [] }) {
  return {
    source: getAtomText(title),
    entries: entries.map(({ links = [], ...entry }) => ({
      title: getAtomText(entry.title),
      urls: links.filter(({ rel = 'alternate' }) => rel === 'alternate').map(({ href }) => href),
      imageUrls: listMediaImageUrls(entry.media),
      dateText: entry.published ?? entry.updated,
      videoId: entry.yt?.videoId,
    })),
  };
}

function findHttpsUrl(urls) {
  return urls.find((url) => isHttpsUrl(url) && url.length <= MAX_URL_LENGTH) ?? null;
}

/**
 * Parses RSS or Atom into `[{ title, source, url, imageUrl, videoId, publishedAt }]`; the last three
 * may be null. An entry without a title or an https link is omitted. Other text throws.
 */
export function parseNewsFeed(xml, defaultSource) {
  const { format, feed } = parseFeed(xml);
  const { source, entries } = format === 'atom' ? readAtomFeed(feed) : readRssFeed(feed);
  return entries
    .map((entry) => ({
      title: shortenText(entry.title, MAX_TITLE_LENGTH),
      source: shortenText(source, MAX_SOURCE_LENGTH) || defaultSource,
      url: findHttpsUrl(entry.urls),
      imageUrl: findHttpsUrl(entry.imageUrls),
      videoId: isVideoId(entry.videoId) ? entry.videoId : null,
      publishedAt: Date.parse(entry.dateText) || null,
    }))
    .filter(({ title, url }) => title && url);
}
