/** Call the control API. `body` is FormData or a JSON value. */
export async function sendRequest(method, path, body) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(`/control${path}`, {
    method,
    headers: isJson ? { 'Content-Type': 'application/json' } : {},
    body: isJson ? JSON.stringify(body) : body,
  });
  if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
  return response.json();
}

export function fetchJson(path) {
  return sendRequest('GET', path);
}
