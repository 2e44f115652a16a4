export function createFakeClipboard() {
  let content = '';

  return {
    read: async () => content,

    // Controls
    set(text) {
      content = text;
    },
  };
}
