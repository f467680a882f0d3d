import { fillField, pressButton } from './interactions.js';

/** Starts on Item detail. */
export async function submitSale({ quantity, proceeds }) {
  await pressButton('Record sale');
  await fillField('Quantity sold', quantity);
  await fillField('Total received', proceeds);
  await pressButton('Save sale');
}
