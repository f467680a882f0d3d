import { MIMEType } from 'node:util';
import { decodeBuffer } from 'encoding-sniffer';
import {
  callService,
  createServiceError,
  requireSuccess,
  sendRequest,
} from '../http/httpClient.js';
import { parseNewsFeed } from './parseNewsFeed.js';

const MAX_FEED_BYTES = 5_000_000;
const MAX_ENTRIES_PER_FEED = 20;
// With the length limits of parseNewsFeed, this keeps a list under Firestore's 1 MiB per document.
const MAX_ENTRY_COUNT = 150;

async function readBody(response) {
  const chunks = [];
  let sizeBytes = 0;
  for await (const chunk of response.body) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_FEED_BYTES) {
      throw createServiceError(`the response exceeds ${MAX_FEED_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function fetchFeedEntries(feedUrl, timeoutMs) {
  const response = await sendRequest(feedUrl, { timeoutMs, redirect: 'follow' });
  requireSuccess(response);
  const contentType = new MIMEType(response.headers.get('content-type') ?? 'application/xml');
  const xml = decodeBuffer(await readBody(response), {
    transportLayerEncodingLabel: contentType.params.get('charset'),
    defaultEncoding: 'utf-8',
  });
  return parseNewsFeed(xml, new URL(feedUrl).hostname);
}

/** Undated entries go last, in their feed's order. */
function sortNewestFirst(entries) {
  return entries.toSorted((left, right) => (right.publishedAt ?? 0) - (left.publishedAt ?? 0));
}

/** The production NewsFeed. `logWarning` gets a message for each feed that fails. */
export function createHttpNewsFeed({ feedUrlsByLanguage, timeoutMs, logWarning }) {
  return {
    isConfigured: (language) => feedUrlsByLanguage[language].length > 0,

    /** Merges the feeds of `language`. It rejects only if all of them fail. */
    async fetchEntries(language) {
      const feeds = await Promise.all(
        feedUrlsByLanguage[language].map((feedUrl, index) =>
          callService(`news feed ${index} of language ${language}`, () =>
            fetchFeedEntries(feedUrl, timeoutMs),
          ).catch((error) => {
            logWarning(error.message);
            return null;
          }),
        ),
      );
      const loadedFeeds = feeds.filter(Boolean);
      if (loadedFeeds.length === 0) {
        throw createServiceError(`every news feed of language ${language} failed`);
      }
      const entries = loadedFeeds.flatMap((feedEntries) =>
        sortNewestFirst(feedEntries).slice(0, MAX_ENTRIES_PER_FEED),
      );
      const entriesByUrl = new Map(entries.map((entry) => [entry.url, entry]));
      return sortNewestFirst([...entriesByUrl.values()]).slice(0, MAX_ENTRY_COUNT);
    },
  };
}
