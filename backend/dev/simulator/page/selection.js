/** The chosen `customer` and `number` ids are query parameters: a reload or a link keeps them. */
export function getSelectedId(name) {
  return new URL(location).searchParams.get(name);
}

export function setSelectedId(name, id) {
  const url = new URL(location);
  url.searchParams.set(name, id);
  history.replaceState(null, '', url);
}

/** Select `customer` and, if they have written before, the number that they wrote to. */
export function selectCustomer(customer) {
  setSelectedId('customer', customer.id);
  const [numberId] = Object.keys(customer.windowStartTimes);
  if (numberId) setSelectedId('number', numberId);
}

export function getChatPath() {
  return `/customers/${getSelectedId('customer')}/chats/${getSelectedId('number')}`;
}
