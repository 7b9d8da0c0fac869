import { fetchJson } from '../api.js';
import { createChatHeader } from '../chat/chat-header.js';
import { createComposer } from '../chat/composer.js';
import { createCustomerForm, createCustomerRow } from '../chat/customers.js';
import { createBubbles } from '../chat/bubbles.js';
import { createElement, renderIfChanged } from '../dom.js';
import { getSelectedId, selectCustomer, setSelectedId } from '../selection.js';

function findSelected(items, name) {
  return items.find((item) => item.id === getSelectedId(name));
}

export function createChatsPanel() {
  const customerList = createElement('div', { className: 'customers' });
  const header = createElement('div', { className: 'chat-header row' });
  const thread = createElement('div', { className: 'thread', role: 'log' });
  const composer = createComposer({ onSent: refresh });
  const element = createElement(
    'section',
    { className: 'chats' },
    createElement('aside', {}, createCustomerForm({ onSelect: refresh }), customerList),
    createElement(
      'div',
      { className: 'chat' },
      header,
      createElement('div', { className: 'thread-viewport' }, thread),
      composer.element,
    ),
  );

  async function refresh() {
    const [customers, numbers] = await Promise.all([
      fetchJson('/customers'),
      fetchJson('/numbers'),
    ]);
    if (!findSelected(numbers, 'number')) setSelectedId('number', numbers[0].id);
    if (!findSelected(customers, 'customer')) selectCustomer(customers[0]);
    const customer = findSelected(customers, 'customer');
    const number = findSelected(numbers, 'number');
    const customerMessages = await fetchJson(`/customers/${customer.id}/messages`);
    const messages = customerMessages.filter((message) => message.numberId === number.id);

    renderIfChanged(customerList, [customers.length, customer.id], () =>
      customers.map((item) => createCustomerRow(item, { onSelect: refresh })),
    );
    renderIfChanged(header, [customer, numbers, number.id], () =>
      createChatHeader({ customer, numbers, onChange: refresh }),
    );
    renderIfChanged(thread, messages, () =>
      createBubbles(messages, { onReply: composer.setQuotedMessage, onSend: composer.sendMessage }),
    );
  }

  return { title: 'Chats', element, refresh };
}
