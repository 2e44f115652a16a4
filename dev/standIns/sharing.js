export function createFakeSharing() {
  const shared = [];
  const opened = [];

  return {
    async shareText({ title, text }) {
      shared.push({ title, text });
    },
    async openLink(url) {
      opened.push(url);
    },

    // Controls
    shared,
    opened,
  };
}
