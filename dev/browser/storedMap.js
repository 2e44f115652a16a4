/** As much of a Map as the stand-ins use, kept in localStorage under `name/`. */
export function openStoredMap(name) {
  const prefix = `${name}/`;

  const map = {
    has: key => localStorage.getItem(prefix + key) !== null,
    get: key => JSON.parse(localStorage.getItem(prefix + key)) ?? undefined,
    set: (key, value) =>
      localStorage.setItem(prefix + key, JSON.stringify(value)),
    delete: key => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    clear: () => map.keys().forEach(map.delete),
    [Symbol.iterator]: () =>
      map
        .keys()
        .map(key => [key, map.get(key)])
        .values(),
  };
  return map;
}
