import { sendRequest } from '../api.js';
import { createButton, createElement, renderIfChanged } from '../dom.js';

export function createAuthenticatorPanel() {
  const codeRow = createElement('div', { className: 'row' });
  const secretInput = createElement('input', {
    ariaLabel: 'Set-up key',
    placeholder: 'Set-up key',
  });
  const card = createElement(
    'article',
    {},
    createElement('h2', {}, 'Two-factor code'),
    codeRow,
    createElement(
      'p',
      {},
      'This is Sanne’s code. For anyone else, paste the key that the app shows.',
    ),
    secretInput,
  );

  async function refresh() {
    const { code } = await sendRequest('POST', '/authenticator', { secret: secretInput.value });
    renderIfChanged(codeRow, code, () =>
      code
        ? [
            createElement('h1', {}, code),
            createButton('Copy', () => navigator.clipboard.writeText(code)),
          ]
        : ['That isn’t a valid key.'],
    );
  }

  return {
    title: 'Authenticator',
    element: createElement('section', { className: 'cards' }, card),
    refresh,
  };
}
