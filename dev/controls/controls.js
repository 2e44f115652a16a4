// The script of /controls. The browser runs it as it is, without Metro.
const FAULTS = {
  rejectTokens: 'Reject every token (401)',
  timeOut: 'Let portal requests time out',
  goOffline: 'Take the portal and the broker offline',
  blockBroker: 'Block the broker',
};

const form = document.querySelector('form');

const getJson = async url => (await fetch(url)).json();

function say(text) {
  document.querySelector('output').value = text;
}

async function callControl(controlUrl, name, args) {
  const reply = await fetch(`${controlUrl}/${name}`, {
    method: 'POST',
    body: JSON.stringify(args),
  });
  const { error } = await reply.json();
  say(error ?? `Done: ${name} ${JSON.stringify(args)}`);
}

function addSwitch(groupId, text, checked, onChange) {
  const box = Object.assign(document.createElement('input'), {
    type: 'checkbox',
    checked,
  });
  box.addEventListener('change', () => onChange(box.checked));
  const label = document.createElement('label');
  label.append(box, ` ${text}`);
  document.getElementById(groupId).append(label);
}

function showControls(state, send) {
  Object.entries(FAULTS).forEach(([name, text]) =>
    addSwitch('faults', text, state[name], on => send(name, on)),
  );
  state.installations.forEach(({ siteId, name, silenced }) => {
    addSwitch('gateways', name, silenced, on =>
      send('silenceGateway', siteId, on),
    );
    form.elements.siteId.add(new Option(name, siteId));
  });
  form.addEventListener('submit', event => {
    event.preventDefault();
    const { siteId, readingId, value } = Object.fromEntries(new FormData(form));
    const reading = [Number(siteId), readingId.trim()];
    if (event.submitter.name === 'releaseValue') {
      send('releaseValue', ...reading);
    } else {
      send('setValue', ...reading, value === '' ? null : Number(value));
    }
  });
}

function sayUnreachable(error) {
  say(
    `The simulator did not answer (${error.message}). Reload this page once npm run dev is running.`,
  );
}

async function startControls() {
  const { controlUrl } = await getJson('/addresses.json');
  if (!controlUrl) {
    document.body.textContent =
      'PORTAL_URL and BROKER_URL are set, so the simulator is not running.';
    return;
  }
  showControls(await getJson(controlUrl), (name, ...args) =>
    callControl(controlUrl, name, args).catch(sayUnreachable),
  );
}

startControls().catch(sayUnreachable);
