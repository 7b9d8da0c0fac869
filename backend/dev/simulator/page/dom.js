/** Create an element. String children become text nodes, never markup; falsy ones are skipped. */
export function createElement(tagName, properties = {}, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children.flat().filter(Boolean));
  return element;
}

export function createButton(label, onclick, properties = {}) {
  return createElement('button', { type: 'button', onclick, ...properties }, label);
}

const renderedData = new WeakMap();

/** Replace the children only when `data` changed, so that polling keeps selection and playback. */
export function renderIfChanged(container, data, createChildren) {
  const serialised = JSON.stringify(data);
  if (renderedData.get(container) === serialised) return;
  renderedData.set(container, serialised);
  container.replaceChildren(...createChildren());
}

/** Create a panel that shows one card per item, or `emptyText`. */
export function createListPanel({ title, emptyText, fetchItems, createCard }) {
  const element = createElement('section', { className: 'cards' });
  async function refresh() {
    const items = await fetchItems();
    renderIfChanged(element, items, () =>
      items.length
        ? items.map(createCard)
        : [createElement('p', { className: 'empty' }, emptyText)],
    );
  }
  return { title, element, refresh };
}

/** Create a paragraph in which http(s) URLs are links. */
export function createLinkedText(text) {
  const parts = text.split(/(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)])/);
  const nodes = parts.map((part, index) =>
    index % 2
      ? createElement('a', { href: part, target: '_blank', rel: 'noreferrer' }, part)
      : part,
  );
  return createElement('p', { className: 'text' }, nodes);
}

export function formatTime(unixSeconds) {
  return new Date(unixSeconds * 1000).toLocaleString([], {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
}

export function showError(message) {
  Object.assign(document.querySelector('#error'), { textContent: message, hidden: false });
}

export function clearError() {
  document.querySelector('#error').hidden = true;
}
