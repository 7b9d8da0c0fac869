import { createButton, createElement, createLinkedText, formatTime } from '../dom.js';

const REACTION_EMOJIS = ['👍', '❤️'];

export function describeMessage({ type, text, content, mediaId }) {
  if (type === 'location')
    return `📍 ${content.name ?? `${content.latitude}, ${content.longitude}`}`;
  if (type === 'contacts')
    return `👤 ${content.map((item) => item.name?.formatted_name).join(', ')}`;
  return text || (mediaId ? '' : `[${type}]`);
}

export function createQuote(message) {
  return createElement('blockquote', {}, describeMessage(message) || `[${message.type}]`);
}

function createMedia({ type, mediaId, content }) {
  const src = `/control/media/${mediaId}`;
  if (type === 'image' || type === 'sticker') return createElement('img', { src, alt: type });
  if (type === 'video' || type === 'audio') return createElement(type, { src, controls: true });
  const filename = content.filename ?? 'Attachment';
  return createElement('a', { href: src, download: filename }, `📄 ${filename}`);
}

function createTemplateButton(button, message, onSend) {
  if (button.type !== 'QUICK_REPLY') {
    return createLinkedText(`${button.text}: ${button.url ?? button.phone_number ?? ''}`);
  }
  const content = { text: button.text, payload: button.text };
  return createButton(button.text, () =>
    onSend({ type: 'button', content, replyToId: message.id }),
  );
}

function createBubble(message, messages, { onReply, onSend }) {
  const isOwn = message.sender === 'customer';
  const quotedMessage = messages.find((item) => item.id === message.replyToId);
  const reaction = messages.findLast(
    (item) => item.type === 'reaction' && item.content.message_id === message.id,
  )?.content.emoji;
  const toggleReaction = (emoji) =>
    onSend({
      type: 'reaction',
      content: { message_id: message.id, emoji: emoji === reaction ? '' : emoji },
    });

  const bubble = createElement(
    'div',
    { className: 'bubble' },
    quotedMessage && createQuote(quotedMessage),
    message.mediaId && createMedia(message),
    createLinkedText(describeMessage(message)),
    message.buttons.map((button) => createTemplateButton(button, message, onSend)),
    createElement(
      'small',
      {},
      [reaction, formatTime(message.timestamp), isOwn && (message.isRead ? 'Read' : 'Delivered')]
        .filter(Boolean)
        .join(' · '),
    ),
  );
  const actions = createElement(
    'div',
    { className: 'message-actions row' },
    createButton('Reply', () => onReply(message)),
    REACTION_EMOJIS.map((emoji) => createButton(emoji, () => toggleReaction(emoji))),
  );
  return createElement('div', { className: isOwn ? 'message own' : 'message' }, bubble, actions);
}

export function createBubbles(messages, handlers) {
  if (messages.length === 0) {
    return [createElement('p', { className: 'empty' }, 'Write a message to start the chat.')];
  }
  return messages
    .filter((message) => message.type !== 'reaction')
    .map((message) => createBubble(message, messages, handlers));
}
