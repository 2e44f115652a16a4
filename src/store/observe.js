/**
 * Calls `onChange(value, previous)` now, and each time the selected value
 * changes. Returns a function that stops it.
 */
export function observe(store, select, onChange) {
  let current = select(store.getState());
  // Redux still calls a listener that leaves in the middle of a dispatch.
  let isStopped = false;

  const unsubscribe = store.subscribe(() => {
    const previous = current;
    current = select(store.getState());
    if (!isStopped && current !== previous) {
      onChange(current, previous);
    }
  });
  onChange(current);

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
