import { sendRequest } from '../api.js';
import { createButton, createElement } from '../dom.js';
import { getChatPath } from '../selection.js';
import { createAttachmentButtons } from './attachments.js';
import { createQuote } from './bubbles.js';

export function createComposer({ onSent }) {
  let quotedMessage = null;
  const quoteRow = createElement('div', { className: 'row', hidden: true });
  const input = createElement('textarea', {
    rows: 1,
    ariaLabel: 'Message',
    placeholder: 'Message or caption',
    onkeydown: submitOnEnter,
  });
  const element = createElement(
    'form',
    { className: 'composer', onsubmit: sendText },
    createElement('div', { className: 'row' }, createAttachmentButtons({ sendFile, sendMessage })),
    quoteRow,
    createElement(
      'div',
      { className: 'row' },
      input,
      createElement('button', { className: 'primary' }, 'Send'),
    ),
  );

  function submitOnEnter(event) {
    if (event.key === 'Enter' && !event.shiftKey && !event.isComposing) sendText(event);
  }

  function setQuotedMessage(message) {
    quotedMessage = message;
    quoteRow.hidden = !message;
    if (message) {
      quoteRow.replaceChildren(
        createQuote(message),
        createButton('Cancel', () => setQuotedMessage(null)),
      );
    }
    input.focus();
  }

  async function sendMessage(message) {
    await sendRequest('POST', `${getChatPath()}/messages`, message);
    onSent();
  }

  async function sendText(event) {
    event.preventDefault();
    const body = input.value.trim();
    if (!body) return;
    input.value = '';
    try {
      await sendMessage({ type: 'text', content: { body }, replyToId: quotedMessage?.id });
    } catch (error) {
      input.value = body;
      throw error;
    }
    setQuotedMessage(null);
  }

  async function sendFile(file, { path, hasCaption }) {
    const form = new FormData();
    form.append('file', file);
    if (hasCaption) form.append('caption', input.value.trim());
    await sendRequest('POST', `${getChatPath()}/${path}`, form);
    if (hasCaption) input.value = '';
    onSent();
  }

  return { element, sendMessage, setQuotedMessage };
}
