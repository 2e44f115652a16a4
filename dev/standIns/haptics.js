export function createFakeHaptics() {
  const played = [];
  const play = name => () => {
    played.push(name);
  };

  return {
    tap: play('tap'),
    success: play('success'),
    warn: play('warn'),

    // Controls
    played,
  };
}
