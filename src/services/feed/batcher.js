const BATCH_INTERVAL = 200;

/**
 * Hands on what the gateway sent as `{at, samples}`: the first message at
 * once, and those that follow it five times a second at most.
 */
export function createBatcher(onBatch) {
  let batch = null;
  let timer = null;

  function flush() {
    const ready = batch;
    batch = null;
    if (ready) {
      onBatch(ready);
    }
  }

  function flushAndRest() {
    timer = batch && setTimeout(flushAndRest, BATCH_INTERVAL);
    flush();
  }

  /** Without a message, notes only that the gateway was heard. */
  function add(message) {
    const at = Date.now();
    batch = { at, samples: batch?.samples ?? {} };
    if (message) {
      const { id, value, isGone } = message;
      batch.samples[id] = { value, isGone, at, via: 'feed' };
    }
    if (!timer) {
      flushAndRest();
    }
  }

  function discard() {
    clearTimeout(timer);
    timer = null;
    batch = null;
  }

  return { add, flush, discard };
}
