import { fetchJson } from '../api.js';
import { createElement, createLinkedText, createListPanel, formatTime } from '../dom.js';

function createMailCard(mail) {
  return createElement(
    'article',
    {},
    createElement('h2', {}, mail.subject),
    createElement('small', {}, `To ${mail.recipients.join(', ')} · ${formatTime(mail.timestamp)}`),
    createLinkedText(mail.text),
  );
}

export function createMailPanel() {
  return createListPanel({
    title: 'Mail',
    emptyText: 'No mail yet. Everything that Crewline mails shows up here.',
    fetchItems: () => fetchJson('/mail'),
    createCard: createMailCard,
  });
}
