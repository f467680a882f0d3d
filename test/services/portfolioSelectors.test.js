import { createStore } from '../../src/store/createStore.js';
import { selectItems } from '../../src/store/portfolioSelectors.js';
import { replicaUpdated } from '../../src/store/replicaSlice.js';
import { buildItem } from '../support/builders.js';

/** Returns the result of selectItems after each of `items` has synced. */
function syncInSequence(items) {
  const store = createStore();
  return items.map((item) => {
    store.dispatch(replicaUpdated({ changes: { items: [item] } }));
    return selectItems(store.getState());
  });
}

const item = buildItem({ syncedAt: 1 });

test('selectItems keeps its result when only syncedAt changes', () => {
  const [firstResult, secondResult] = syncInSequence([item, { ...item, syncedAt: 2 }]);

  expect(secondResult).toBe(firstResult);
});

test('selectItems reflects a change of any other field', () => {
  const results = syncInSequence([item, { ...item, syncedAt: 2, notes: 'In the safe' }]);

  expect(results[1]).toMatchObject([{ notes: 'In the safe' }]);
});
