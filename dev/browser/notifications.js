const TOAST_DURATION = 8000;

const createButton = (textContent, ariaLabel) =>
  Object.assign(document.createElement('button'), { textContent, ariaLabel });

function showToast({ title, body }, onOpen) {
  const message = createButton(`${title}\n${body}`, 'Open notification');
  const cross = createButton('×', 'Dismiss notification');
  const dismiss = () => {
    message.remove();
    cross.remove();
  };
  message.addEventListener('click', onOpen);
  message.addEventListener('click', dismiss);
  cross.addEventListener('click', dismiss);
  setTimeout(dismiss, TOAST_DURATION);
  document.getElementById('toast').replaceChildren(message, cross);
}

function showOnDesktop({ id, title, body }, onOpen) {
  const notification = new Notification(title, { body, tag: id });
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    onOpen();
  });
}

/** Shows the stand-in's notifications, and turns a click on one into a tap. */
export function presentNotifications(notifications) {
  notifications.onShow(notification => {
    const open = () => notifications.tap(notification);
    showToast(notification, open);
    if (window.Notification?.permission === 'granted') {
      showOnDesktop(notification, open);
    }
  });
}
