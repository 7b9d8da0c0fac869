.chats {
  display: grid;
  grid-template: minmax(0, 1fr) / min(300px, 35%) minmax(0, 1fr);
  height: 100%;
}
.chats aside,
.chat {
  display: flex;
  flex-direction: column;
}
.chats aside {
  border-right: 1px solid var(--outline);
  background: var(--surface);
}
.chats summary {
  padding: 18px 16px;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}
.chats details {
  border-bottom: 1px solid var(--outline);
}
.chats details form {
  display: grid;
  gap: 10px;
  padding: 0 16px 16px;
}
.chats details input {
  width: 100%;
}
.customers {
  overflow-y: auto;
}
.customer {
  display: grid;
  grid-template-columns: 40px minmax(0, 1fr);
  column-gap: 12px;
  width: 100%;
  padding: 10px 16px;
  border: 0;
  border-radius: 0;
  text-align: left;
}
.customer[aria-current='true'] {
  background: var(--surface-variant);
}
.customer strong,
blockquote {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.avatar {
  grid-row: span 2;
  border-radius: 50%;
  background: var(--accent-container);
  color: var(--accent);
  font-weight: 600;
  line-height: 40px;
  text-align: center;
}
.chat-header {
  padding: 10px 16px;
  border-bottom: 1px solid var(--outline);
  background: var(--surface);
}
.chat-header button {
  margin-left: auto;
}
/* column-reverse keeps the scroll position at the newest message. */
.thread-viewport {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
}
.thread {
  padding: 8px 16px 16px;
}
.message {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 8px;
}
.message.own {
  flex-direction: row-reverse;
}
.message:not(:hover, :focus-within) .message-actions {
  opacity: 0;
}
.bubble {
  display: grid;
  gap: 4px;
  max-width: min(460px, 70%);
  padding: 8px 12px;
  border-radius: 12px 12px 12px 4px;
  background: var(--surface);
}
.own .bubble {
  border-radius: 12px 12px 4px;
  background: var(--accent-container);
}
.bubble small {
  font-size: 11px;
  text-align: right;
}
.bubble :is(img, video) {
  max-width: 100%;
  max-height: 280px;
  border-radius: 8px;
}
blockquote {
  flex: 1;
  padding: 4px 8px;
  border-left: 3px solid var(--accent);
  color: var(--text-subtle);
}
.composer {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 12px 16px;
  border-top: 1px solid var(--outline);
  background: var(--surface);
}
.composer textarea {
  flex: 1;
  max-height: 120px;
  field-sizing: content;
  resize: none;
}
.composer [type='button'],
.message-actions button {
  padding: 4px 10px;
  border-radius: 15px;
  font-size: 12px;
}
