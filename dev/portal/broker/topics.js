const hasWildcard = filter => /[+#]/.test(filter);

/** MQTT's rule: `+` stands for one level and `#` for all that remain. */
export function matchesFilter(filter, topic) {
  const wanted = filter.split('/');
  const levels = topic.split('/');
  const isOpenEnded = wanted[wanted.length - 1] === '#';
  const fixed = isOpenEnded ? wanted.slice(0, -1) : wanted;
  const fits = isOpenEnded
    ? levels.length >= fixed.length
    : levels.length === fixed.length;
  return (
    fits && fixed.every((level, at) => level === '+' || level === levels[at])
  );
}

/** A client's filters. It remembers its verdict on each topic, for long runs. */
export function createFilterSet() {
  const filters = new Set();
  const verdicts = new Map();
  return {
    list: () => [...filters],
    add(filter) {
      filters.add(filter);
      verdicts.clear();
    },
    remove(filter) {
      filters.delete(filter);
      verdicts.clear();
    },
    matches(topic) {
      if (!verdicts.has(topic)) {
        verdicts.set(
          topic,
          filters.has(topic) ||
            [...filters].some(
              filter => hasWildcard(filter) && matchesFilter(filter, topic),
            ),
        );
      }
      return verdicts.get(topic);
    },
  };
}
