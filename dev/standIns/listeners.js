/** The subscribers of one event. Node's EventEmitter does not exist on a phone. */
export function createListeners() {
  const listeners = new Set();

  return {
    add(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...args) => [...listeners].forEach(listener => listener(...args)),
    isEmpty: () => listeners.size === 0,
  };
}
