import { formatValueAge } from './formatTime';

/** What the status pill says, with its colour's name in the theme. */
export const STATUSES = {
  live: { word: 'Live', icon: 'access-point', ink: 'goodOnHero' },
  polling: { word: 'Polling', icon: 'cloud-sync-outline', ink: 'onHero' },
  stale: { word: 'Stale', icon: 'clock-alert-outline', ink: 'warningOnHero' },
  offline: { word: 'Offline', icon: 'wifi-off', ink: 'criticalOnHero' },
  connecting: { word: 'Connecting', icon: 'timer-sand', ink: 'onHeroMuted' },
};

export const TOKEN_PROBLEMS = {
  rejected: 'Your access token was rejected',
  unreadable: 'This phone could not read your saved access token',
};

/** When the newest data was measured, in words. Live data needs no time. */
export function lastUpdateText(status, measuredAt, now) {
  if (status === 'live') {
    return 'Updated just now';
  }
  if (measuredAt === null) {
    return 'No data yet';
  }
  const verb = status === 'polling' ? 'Updated' : 'Last heard';
  return `${verb} ${formatValueAge(measuredAt, now)}`;
}

const GREY = 'Grey values are the last ones known, and may have changed.';

/** Why the app is in this state, and what that means for the values on screen. */
export function explainStatus(facts) {
  switch (facts.status) {
    case 'live':
      return facts.dataSaver
        ? 'Your installation is answering. With Data saver on, values are read every 20 seconds.'
        : 'Your installation is sending each change as it happens.';
    case 'polling':
      return `The live feed is down, so Driftwatt asks the portal every ${facts.pollSeconds} seconds. Readings that the portal does not log stay grey.`;
    case 'stale':
      return `${staleCause(facts)} ${GREY}`;
    case 'offline':
      return facts.isOnline
        ? `The portal cannot be reached from this network. ${GREY}`
        : `This phone has no network. ${GREY}`;
    default:
      return 'Driftwatt is reaching your installation. Values stay grey until it confirms them.';
  }
}

function staleCause({ tokenProblem, pollProblem }) {
  if (tokenProblem) {
    return `${TOKEN_PROBLEMS[tokenProblem]}.`;
  }
  return pollProblem
    ? `${pollProblem}.`
    : 'Your installation has stopped reporting: check its power and its internet link.';
}
