/** What one connection has asked of the gateway, and what is still unanswered. */
export function createGatewayRequests(connection, { readingIds, dataSaver }) {
  // What the gateway has sent on this connection, and so should be able to answer.
  const known = new Set();
  let watched = new Set(readingIds);
  let unanswered = new Set();
  let isPublishing = !dataSaver;

  function read(ids) {
    for (const id of [...ids]) {
      unanswered.add(id);
      connection.read(id);
    }
  }

  function askForEverything() {
    if (dataSaver) {
      read(watched);
    } else {
      unanswered = new Set(watched);
      isPublishing = true;
      connection.requestEverything();
    }
  }

  function askOnceForIgnoredReads() {
    const ignored = [...unanswered].filter(id => known.has(id));
    ignored.forEach(id => known.delete(id));
    if (ignored.length > 0) {
      askForEverything();
    }
  }

  /** Watches these readings from now on. `onRead` follows the reads of new ones. */
  function watch(ids, onRead) {
    const next = new Set(ids);
    const added = ids.filter(id => !watched.has(id));
    const removed = [...watched].filter(id => !next.has(id));
    watched = next;
    if (removed.length > 0) {
      removed.forEach(id => unanswered.delete(id));
      connection.unsubscribe(removed);
    }
    if (added.length > 0) {
      connection.subscribe(added, () => {
        read(added.filter(id => watched.has(id)));
        onRead();
      });
    }
  }

  return {
    watch,
    askForEverything,
    askOnceForIgnoredReads,
    readWatched: () => read(watched),
    readUnanswered: () => read(unanswered),
    noteAnswer(id) {
      known.add(id);
      unanswered.delete(id);
    },
    notePublishEnd() {
      isPublishing = false;
    },
    isWatched: id => watched.has(id),
    unansweredIds: () => [...unanswered],
    /** Whether a full publish that we asked for has not ended yet. */
    isPublishing: () => isPublishing,
  };
}
