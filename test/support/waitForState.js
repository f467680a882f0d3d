/** Resolves once `isSatisfied(state)` is truthy. */
export function waitForState(store, isSatisfied) {
  return new Promise((resolve) => {
    function checkState() {
      if (isSatisfied(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}
