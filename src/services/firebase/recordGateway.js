import { commitMutation } from './commitMutation.js';
import { subscribeToRecords } from './subscribeToRecords.js';

export function createRecordGateway({ firestore }) {
  return {
    subscribe: (subscription) => subscribeToRecords(firestore, subscription),
    commitMutation: (mutation) => commitMutation(firestore, mutation),
  };
}
