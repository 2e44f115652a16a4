const REFUSED_QOS = 128;

const later = task => Promise.resolve().then(task);

/**
 * The part of an MQTT.js client that the app uses. It never reconnects.
 * Everything travels through promises, in order, so no timer has to be moved.
 */
export function connectClient(broker, options = {}) {
  const listeners = {};
  let session = null;
  let closed = false;

  const emit = (event, ...args) =>
    listeners[event]?.forEach(listener => listener(...args));

  function close() {
    broker.close(session);
    if (!closed) {
      closed = true;
      later(() => emit('close'));
    }
  }

  function onMessage(topic, text, retain) {
    const payload = { length: text.length, toString: () => text };
    later(() => {
      if (!closed) {
        emit('message', topic, payload, { retain });
      }
    });
  }

  /** What is sent on a dead socket is lost without a word. */
  function send(packet) {
    later(() => {
      if (broker.isOpen(session)) {
        packet();
      }
    });
    return client;
  }

  const client = {
    on(event, listener) {
      listeners[event] = [...(listeners[event] ?? []), listener];
      return client;
    },
    subscribe: (topics, callback) =>
      send(() => {
        const filters = [topics].flat();
        const granted = new Set(broker.subscribe(session, filters));
        const grants = filters.map(topic => ({
          topic,
          qos: granted.has(topic) ? 0 : REFUSED_QOS,
        }));
        const error = grants.some(({ qos }) => qos === REFUSED_QOS)
          ? new Error('Subscribe error: Unspecified error')
          : null;
        callback?.(error, grants);
      }),
    unsubscribe: topics =>
      send(() => broker.unsubscribe(session, [topics].flat())),
    publish: (topic, text = '') =>
      send(() => broker.publish(session, topic, text)),
    end() {
      listeners.connect = [];
      listeners.message = [];
      later(close);
      return client;
    },
  };

  later(() => {
    try {
      session = broker.open(options, {
        onMessage,
        onClose: () => later(close),
      });
    } catch (error) {
      emit('error', error);
      close();
      return;
    }
    emit('connect');
  });

  return client;
}
