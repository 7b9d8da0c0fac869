import { fetchJson, sendRequest } from '../api.js';
import {
  createButton,
  createElement,
  createListPanel,
  formatTime,
  renderIfChanged,
} from '../dom.js';

const STATE_LABELS = {
  ringing: 'Ringing',
  connected: 'Connected',
  voicemail: 'Voicemail is recording',
  ended: 'Ended',
};
const VOICEMAIL_LANGUAGES = { en: 'English', nl: 'Dutch', de: 'German', pl: 'Polish' };
const SIP_STATUSES_BY_LABEL = { Busy: 486, 'No answer': 480, 'Invalid number': 404 };

function createCallButtons(call) {
  const createAction = (label, action, body = {}) =>
    createButton(label, () => sendRequest('POST', `/calls/${call.id}/${action}`, body));
  if (call.state === 'ended') return [];
  if (call.state === 'connected') return [createAction('Hang up', 'hang-up')];
  if (call.direction === 'out') {
    return [
      createAction('Answer', 'answer'),
      ...Object.entries(SIP_STATUSES_BY_LABEL).map(([label, sipStatus]) =>
        createAction(label, 'reject', { sipStatus }),
      ),
    ];
  }
  return [
    createAction('Hang up', 'hang-up'),
    ...Object.entries(VOICEMAIL_LANGUAGES).map(([language, name]) =>
      createAction(`Voicemail in ${name}`, 'voicemail', { language }),
    ),
  ];
}

function createCallCard(call) {
  const customer = call.customerPhone ?? 'A withheld number';
  const title =
    call.direction === 'in'
      ? `${customer} calls ${call.businessNumber}`
      : `${customer} sees caller ID ${call.businessNumber}`;
  return createElement(
    'article',
    {},
    createElement(
      'h2',
      {},
      title,
      createElement('span', { className: 'tag' }, STATE_LABELS[call.state]),
    ),
    createElement('small', {}, formatTime(call.timestamp)),
    call.tones && createElement('p', {}, `Keys pressed: ${call.tones}`),
    createElement('div', { className: 'row' }, createCallButtons(call)),
  );
}

export function createCallsPanel() {
  const callerSelect = createElement('select', { ariaLabel: 'Caller', style: 'width: 100%' });
  const numberSelect = createElement('select', { ariaLabel: 'Business number' });
  const startCall = () =>
    sendRequest('POST', '/calls', {
      businessNumber: numberSelect.value,
      customerPhone: callerSelect.value || null,
    });
  const dialler = createElement(
    'article',
    {},
    createElement('h2', {}, 'Call the firm'),
    createElement(
      'div',
      { className: 'row' },
      callerSelect,
      numberSelect,
      createButton('Call', startCall, { className: 'primary' }),
    ),
    createElement(
      'small',
      {},
      'These calls have no sound. Outside opening hours only the colleague on call is rung.',
    ),
  );
  const list = createListPanel({
    title: 'Calls',
    emptyText: 'No calls yet. Calls from the app show up here too.',
    fetchItems: () => fetchJson('/calls'),
    createCard: createCallCard,
  });

  async function refresh() {
    const [customers, numbers] = await Promise.all([
      fetchJson('/customers'),
      fetchJson('/numbers'),
      list.refresh(),
    ]);
    const callers = customers
      .filter(({ phone }) => phone)
      .map(({ name, phone }) => [`${name} · ${phone}`, phone]);
    renderOptions(callerSelect, [...callers, ['Withheld number', '']]);
    renderOptions(
      numberSelect,
      numbers.map(({ name, e164 }) => [`${name} · ${e164}`, e164]),
    );
  }

  const element = createElement(
    'div',
    {},
    createElement('section', { className: 'cards' }, dialler),
    list.element,
  );
  return { title: list.title, element, refresh };
}

function renderOptions(select, options) {
  const selectedValue = select.selectedOptions[0]?.value;
  renderIfChanged(select, options, () =>
    options.map(([label, value]) =>
      createElement('option', { value, selected: value === selectedValue }, label),
    ),
  );
}
