import { fetchJson, sendRequest } from '../api.js';
import { createButton, createElement, createListPanel } from '../dom.js';

async function fetchAccountsWithNumbers() {
  const [accounts, numbers] = await Promise.all([fetchJson('/accounts'), fetchJson('/numbers')]);
  return accounts.map((account) => ({
    ...account,
    numbers: numbers.filter((number) => number.accountId === account.id),
  }));
}

function createValueRow(label, value) {
  return createElement(
    'div',
    { className: 'value-row' },
    createElement('small', {}, label),
    createElement('code', {}, value),
    createButton('Copy', () => navigator.clipboard.writeText(value), {
      ariaLabel: `Copy ${label}`,
    }),
  );
}

function createAccountCard(account) {
  const toggleToken = () =>
    sendRequest('PUT', `/accounts/${account.id}/token`, { isRevoked: !account.isTokenRevoked });
  const status = account.isSubscribed ? 'Linked' : 'Not linked';
  return createElement(
    'article',
    {},
    createElement('h2', {}, account.name, createElement('span', { className: 'tag' }, status)),
    !account.isSubscribed && createElement('p', {}, 'Use these values to try “Link number”.'),
    createValueRow('Account ID', account.id),
    createValueRow('Access token', account.accessToken),
    account.numbers.flatMap((number) => [
      createValueRow(`ID of ${number.e164}`, number.id),
      number.pin && createValueRow(`PIN of ${number.e164}`, number.pin),
    ]),
    createElement(
      'div',
      { className: 'row' },
      createButton(account.isTokenRevoked ? 'Restore token' : 'Revoke token', toggleToken),
    ),
  );
}

export function createAccountsPanel() {
  return createListPanel({
    title: 'Accounts',
    emptyText: 'No WhatsApp accounts yet.',
    fetchItems: fetchAccountsWithNumbers,
    createCard: createAccountCard,
  });
}
