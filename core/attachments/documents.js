import { countDaysBetween, getLocalDate, getYear } from '../dates/calendarDate.js';
import { getSearchText } from '../items/itemList.js';
import { normalizeText } from '../text/normalizeText.js';
import { createQueryMatcher } from '../text/queryMatcher.js';
import { getDocumentKind } from './attachment.js';

/** Returns a Map from each attachment id to the entries of `items` that refer to it. */
export function groupItemsByAttachmentId(items) {
  const itemsByAttachmentId = new Map();
  for (const item of items) {
    for (const attachmentId of [item.photoId, item.documentId]) {
      if (itemsByAttachmentId.has(attachmentId)) {
        itemsByAttachmentId.get(attachmentId).push(item);
      } else if (attachmentId) {
        itemsByAttachmentId.set(attachmentId, [item]);
      }
    }
  }
  return itemsByAttachmentId;
}

/**
 * A document is an attachment with the `items` that use it. Its `date` and `kind` follow the first
 * of them, so a 1998 invoice scanned today is filed under 1998.
 */
export function buildDocument(attachment, items = []) {
  const [firstItem] = items;
  const followsOrigin = firstItem && attachment.kind !== 'photo';
  return {
    ...attachment,
    items,
    kind: followsOrigin ? getDocumentKind(firstItem.origin) : attachment.kind,
    date: firstItem?.purchaseDate ?? getLocalDate(attachment.createdAt),
  };
}

function buildSearchText({ items, name }) {
  return [...items.map(getSearchText), name && normalizeText(name)].join('\n');
}

/** A null `year` or `kind` matches every document. */
export function filterDocuments(documents, { year = null, kind = null, query = '' }) {
  const matchesQuery = createQueryMatcher(query);
  return documents.filter(
    (document) =>
      (year === null || getYear(document.date) === year) &&
      (kind === null || document.kind === kind) &&
      matchesQuery(buildSearchText(document)),
  );
}

/** Returns `items` with those that use `document` first, then those closest to its date. */
export function sortLinkableItems(items, document) {
  const linkedItems = new Set(document.items);
  const getRank = (item) =>
    linkedItems.has(item) ? -1 : Math.abs(countDaysBetween(document.date, item.purchaseDate));
  return items
    .map((item) => ({ item, rank: getRank(item) }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ item }) => item);
}

export function sumSizeBytes(documents) {
  return documents.reduce((sum, document) => sum + document.sizeBytes, 0);
}
