/**
 * The state that the status pill shows.
 *
 * feed: 'connecting' | 'live' | 'silent' | 'down'
 * poll: 'idle' | 'recent' | 'old' | 'failed' | 'unreachable'
 */
export function connectionStatus({ isOnline, tokenProblem, feed, poll }) {
  if (!isOnline || (feed === 'down' && poll === 'unreachable')) {
    return 'offline';
  }
  if (tokenProblem) {
    return 'stale';
  }
  if (feed === 'live') {
    return 'live';
  }
  if (poll === 'recent') {
    return 'polling';
  }
  return poll === 'idle' ? 'connecting' : 'stale';
}
