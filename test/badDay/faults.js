import { BOAT, VAN } from '../../dev/portal';
import { DAY, HOUR, MINUTE, SECOND } from '../../src/config/constants';
import { settingsChanged } from '../../src/store/slices/settings';
import { happen, pass } from '../phone';

/** Both installations have this reading, so a value in the wrong place would show. */
export const READING = 'tank/20/Level';

const event = cause => day => happen(() => cause(day));
const reply = (path, answer, times = 3) =>
  event(({ portal }) => portal.answerNext(path, answer, times));
const payload = text =>
  event(({ portal, site }) => portal.sendRaw(site.siteId, READING, text));

/** What can happen on a bad day, by name. Each takes the day of `startDay`. */
export const FAULTS = {
  'five seconds pass': () => pass(5 * SECOND),
  'forty seconds pass': () => pass(40 * SECOND),
  'six minutes pass': () => pass(6 * MINUTE),
  'the level changes': event(day => day.changeLevels()),

  'the socket closes': event(({ portal }) => portal.dropSockets()),
  'the socket dies unnoticed': event(({ portal }) =>
    portal.dropSockets({ silently: true }),
  ),
  'the broker is blocked': event(({ portal }) => portal.blockBroker()),
  'the broker returns': event(({ portal }) => portal.blockBroker(false)),
  'the gateway falls silent': event(({ portal, site }) =>
    portal.silenceGateway(site.siteId),
  ),
  'the gateway returns': event(({ portal, site }) =>
    portal.silenceGateway(site.siteId, false),
  ),
  'the network goes': event(day => day.setOnline(false)),
  'the network returns': event(day => day.setOnline(true)),

  'the token is revoked': event(({ portal }) => portal.rejectTokens()),
  'the owner signs in again': day => day.signInAgain(),
  'a stray 401': reply('system-overview', { status: 401 }),
  'a 403': reply('diagnostics', { status: 403 }),
  'a 429': reply('/', { status: 429, headers: { 'retry-after': '120' } }),
  'a 503': reply('/', { status: 503 }),
  'a page of HTML': reply('/', { status: 200, body: '<html>' }),
  'a reply with no records': reply('/', { status: 200, body: {} }),
  'a reply comes late': reply('diagnostics', { delayMs: 9 * SECOND }, 1),
  'a payload is cut short': payload('{"val'),
  'a payload holds text': payload('{"value":"full"}'),

  'the owner switches installation': day =>
    day.switchTo(day.site === VAN ? BOAT : VAN),
  'the owner adds a panel': day => day.addPanel(),
  'the owner toggles Data saver': ({ phone }) =>
    phone.dispatch(
      settingsChanged({ dataSaver: !phone.state().settings.dataSaver }),
    ),

  'the app sleeps': event(({ phone }) => phone.services.appState.set(false)),
  'the app wakes': event(({ phone }) => phone.services.appState.set(true)),
  'a background check runs': event(({ phone }) =>
    phone.runtime.checkInBackground(),
  ),
  'the clock jumps forward': event(day => day.shiftClock(3 * HOUR)),
  'the clock jumps back': event(day => day.shiftClock(-DAY)),
  'writes fail': event(({ phone }) => phone.services.storage.failWrites()),
  'the app restarts': day => day.restart(),
};
