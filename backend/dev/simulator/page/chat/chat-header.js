import { sendRequest } from '../api.js';
import { createButton, createElement } from '../dom.js';
import { getChatPath, getSelectedId, setSelectedId } from '../selection.js';

export function createChatHeader({ customer, numbers, onChange }) {
  function selectNumber(event) {
    setSelectedId('number', event.target.value);
    onChange();
  }

  async function toggleMarketing() {
    const isStopped = !customer.hasStoppedMarketing;
    await sendRequest('PUT', `${getChatPath()}/marketing-preference`, { isStopped });
    onChange();
  }

  const options = numbers.map(({ id, name, e164 }) =>
    createElement(
      'option',
      { value: id, selected: id === getSelectedId('number') },
      `${name} · ${e164}`,
    ),
  );
  return [
    createElement('h2', {}, customer.name),
    createElement('small', {}, 'writes to'),
    createElement('select', { ariaLabel: 'Business number', onchange: selectNumber }, options),
    createButton(customer.hasStoppedMarketing ? 'Resume offers' : 'Stop offers', toggleMarketing),
  ];
}
