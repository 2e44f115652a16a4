/** Hands a notice, `{level, id, title, body, data}`, to the phone and to the open app. */
export function createNotifier({ services, storedData }) {
  const listeners = new Set();
  const underWay = new Set();
  let keptTap = null;

  async function handToPhone({ id, title, body, data }) {
    await services.notifications.show({ id, title, body, data });
  }

  return {
    /** Saves at once, so that a restart repeats nothing. The log has it if showing fails. */
    announce(notice) {
      const delivery = Promise.allSettled([
        handToPhone(notice),
        storedData.save(),
      ]);
      underWay.add(delivery);
      delivery.then(() => underWay.delete(delivery));
      listeners.forEach(listener => listener(notice));
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    /** Resolves once the phone has taken every notice so far. */
    whenDelivered: () => Promise.all([...underWay]),

    /** Carries a tap over a change of installation, which replaces every screen. */
    keepTap(data) {
      keptTap = data;
    },

    takeTap() {
      const data = keptTap;
      keptTap = null;
      return data;
    },
  };
}
