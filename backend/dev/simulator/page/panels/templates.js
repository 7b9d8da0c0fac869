import { fetchJson, sendRequest } from '../api.js';
import { createButton, createElement, createLinkedText, createListPanel } from '../dom.js';

const DECISIONS = [
  { label: 'Approve', status: 'APPROVED' },
  { label: 'Reject', status: 'REJECTED', reason: 'INCORRECT_CATEGORY' },
  { label: 'Pause', status: 'PAUSED' },
  { label: 'Disable', status: 'DISABLED' },
];

function describeComponent({ text, buttons, format }) {
  return text ?? buttons?.map((button) => `[${button.text}]`).join(' ') ?? `[${format}]`;
}

function createTemplateCard(template) {
  const buttons = DECISIONS.map(({ label, ...decision }) =>
    createButton(label, () => sendRequest('PUT', `/templates/${template.id}/status`, decision), {
      disabled: decision.status === template.status,
    }),
  );
  return createElement(
    'article',
    {},
    createElement(
      'h2',
      {},
      template.name,
      createElement('span', { className: 'tag' }, template.status),
    ),
    createElement('small', {}, `${template.language} · ${template.category}`),
    createLinkedText(template.components.map(describeComponent).join('\n\n')),
    createElement('div', { className: 'row' }, buttons),
  );
}

export function createTemplatesPanel() {
  return createListPanel({
    title: 'Templates',
    emptyText: 'No templates yet. A new one is approved after 5 seconds unless you decide first.',
    fetchItems: async () => (await fetchJson('/templates')).reverse(),
    createCard: createTemplateCard,
  });
}
