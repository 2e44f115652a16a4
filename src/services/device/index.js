import { createAppState } from './appState';
import { createBackground } from './background';
import { createBilling } from './billing';
import { createClipboard } from './clipboard';
import { createHaptics } from './haptics';
import { createKeystore } from './keystore';
import { createLocation } from './location';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { createSharing } from './sharing';
import { createStorage } from './storage';

/** Everything that the phone itself provides. An entry file calls it once. */
export function createDeviceServices() {
  return {
    storage: createStorage(),
    keystore: createKeystore(),
    network: createNetwork(),
    appState: createAppState(),
    notifications: createNotifications(),
    permissions: createPermissions(),
    background: createBackground(),
    billing: createBilling(),
    location: createLocation(),
    haptics: createHaptics(),
    clipboard: createClipboard(),
    sharing: createSharing(),
  };
}
