import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

const CHANNEL = {
  id: 'alerts',
  name: 'Alerts',
  description: 'Crossed thresholds and alarms from your installation',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

// Android draws a notification's text as HTML, where "<5 V" would vanish.
const toHtml = text =>
  text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');

async function showOnAndroid({ title, body, ...notification }) {
  await notifee.displayNotification({
    ...notification,
    title: toHtml(title),
    body: toHtml(body),
    android: {
      channelId: await notifee.createChannel(CHANNEL),
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: toHtml(body) },
    },
  });
}

async function showOnIos(notification) {
  await notifee.displayNotification({
    ...notification,
    ios: { sound: 'default' },
  });
}

/**
 * Local notifications. Create this while the entry file loads: notifee needs
 * its background handler before any screen is mounted.
 */
export function createNotifications() {
  const listeners = new Set();
  const opened = new Set();
  let unheardTap = null;

  function deliver(data) {
    unheardTap = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  }

  // The tap that starts the app is reported twice, as an event and as the
  // initial notification. `shownAt` tells that from a later alert with its id.
  function open(notification) {
    const { shownAt, ...data } = notification.data;
    const showing = `${notification.id}@${shownAt}`;
    if (!opened.has(showing)) {
      opened.add(showing);
      deliver(data);
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      open(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    /** Title and body are plain text; `data` is a flat map of strings. */
    show({ id, title, body, data }) {
      const show = Platform.OS === 'android' ? showOnAndroid : showOnIos;
      const shownAt = String(Date.now());
      return show({ id, title, body, data: { ...data, shownAt } });
    },

    /** Hears each tap's `data` once, also a tap from before it listened. */
    onOpen(listener) {
      listeners.add(listener);
      if (unheardTap) {
        deliver(unheardTap);
      }
      notifee
        .getInitialNotification()
        .then(initial => initial && open(initial.notification));
      return () => {
        listeners.delete(listener);
      };
    },

    clear: () => notifee.cancelAllNotifications(),
  };
}
