import { createFakeBilling } from '../../test/fakeBilling';
import { createFakeAppState } from './appState';
import { createFakeBackground } from './background';
import { createFakeClipboard } from './clipboard';
import { createFakeHaptics } from './haptics';
import { createFakeKeystore } from './keystore';
import { createFakeLocation } from './location';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakePermissions } from './permissions';
import { createFakeSharing } from './sharing';
import { createFakeStorage } from './storage';
import { createFakeWeather } from './weather';

/**
 * A phone's services, in memory. `openMap(name)` gives the Map in which one of
 * them keeps what outlives a restart.
 *
 * The radar and the map import pictures, which plain Node cannot load, so they
 * are imported from their own files.
 */
export function createStandIns({ openMap = () => new Map() } = {}) {
  return {
    storage: createFakeStorage(openMap('storage')),
    keystore: createFakeKeystore(openMap('keystore')),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(openMap('permissions')),
    background: createFakeBackground(),
    billing: createFakeBilling(openMap('billing')),
    location: createFakeLocation(),
    haptics: createFakeHaptics(),
    clipboard: createFakeClipboard(),
    sharing: createFakeSharing(),
    weather: createFakeWeather(),
  };
}
