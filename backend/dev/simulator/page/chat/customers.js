import { sendRequest } from '../api.js';
import { createButton, createElement } from '../dom.js';
import { getSelectedId, selectCustomer } from '../selection.js';

export function createCustomerRow(customer, { onSelect }) {
  function handleClick() {
    selectCustomer(customer);
    onSelect();
  }

  const content = [
    createElement('span', { className: 'avatar', ariaHidden: true }, [...customer.name][0]),
    createElement('strong', {}, customer.name),
    createElement('small', {}, customer.phone ?? 'No phone number'),
  ];
  return createButton(content, handleClick, {
    className: 'customer',
    ariaCurrent: customer.id === getSelectedId('customer'),
  });
}

export function createCustomerForm({ onSelect }) {
  const nameInput = createElement('input', { required: true });
  const phoneInput = createElement('input', {
    type: 'tel',
    placeholder: '+31 6 5550 1234',
    pattern: String.raw`\s*\+(\D*\d){7,15}\s*`,
    title: 'Start with + and the country code',
  });
  const form = createElement(
    'form',
    { onsubmit: addCustomer },
    createElement('label', {}, 'Name', nameInput),
    createElement('label', {}, 'Phone (leave empty to hide it)', phoneInput),
    createElement('button', { className: 'primary' }, 'Add customer'),
  );
  const details = createElement('details', {}, createElement('summary', {}, 'New customer'), form);

  async function addCustomer(event) {
    event.preventDefault();
    const name = nameInput.value;
    const phone = phoneInput.value.replace(/[^+\d]/g, '') || null;
    const username = phone ? null : name.toLowerCase().replace(/\W+/g, '.');
    selectCustomer(await sendRequest('POST', '/customers', { name, phone, username }));
    form.reset();
    details.open = false;
    onSelect();
  }

  return details;
}
