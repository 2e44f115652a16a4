const MESSAGES = {
  empty: 'There is no text yet. Copy your backup message, then paste it here.',
  notBackup:
    'This text holds no Driftwatt backup. A backup has a line that starts with “BEGIN DRIFTWATT”.',
  noStart:
    'The start of this backup is missing. Copy the whole message and paste it again.',
  noEnd:
    'This backup is cut off before its end. Copy the whole message and paste it again.',
  damaged:
    'This backup is damaged: part of it was changed or lost on the way. Copy it again from the original message.',
  several: 'This text holds more than one backup. Paste only the one you want.',
  newer:
    'This backup is from a newer version of Driftwatt. Update the app to restore it.',
  tooLarge: 'This is over 1 MB, which is too large for a backup.',
  invalid: 'This backup is not a valid dashboard.',
};

/** Why a backup was refused, with a `message` for the owner. */
export class BackupError extends Error {
  constructor(reason, detail) {
    super(detail ? `${MESSAGES[reason]} ${detail}` : MESSAGES[reason]);
    this.name = 'BackupError';
    this.reason = reason;
  }
}
