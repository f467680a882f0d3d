/** Calls `listener(value, previousValue)` when the selected value changes. Returns `unsubscribe`. */
export function observeStore(store, selectValue, listener) {
  let currentValue = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selectValue(store.getState());
    if (currentValue !== previousValue) {
      listener(currentValue, previousValue);
    }
  });
}

/**
 * Runs `startTask(value)` while the selected value is truthy, and restarts it when the value
 * changes. `startTask` returns the function that stops the task; so does this function.
 */
export function runWhileSelected(store, selectValue, startTask) {
  let stopTask = null;

  function restartTask(value) {
    stopTask?.();
    stopTask = value ? startTask(value) : null;
  }

  const unsubscribe = observeStore(store, selectValue, restartTask);
  restartTask(selectValue(store.getState()));
  return () => {
    unsubscribe();
    restartTask(null);
  };
}
