import { Linking, Share } from 'react-native';

/** Hands text to the share sheet, and links to the browser. */
export function createSharing() {
  return {
    async shareText({ title, text }) {
      await Share.share(
        { title, message: text },
        { subject: title, dialogTitle: title },
      );
    },

    async openLink(url) {
      await Linking.openURL(url);
    },
  };
}
