import Clipboard from '@react-native-clipboard/clipboard';

/** Read only after a tap on Paste: the OS tells the owner of every read. */
export function createClipboard() {
  return { read: () => Clipboard.getString() };
}
