const toText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));
const encodeValue = (value) => encodeURIComponent(toText(value).toWellFormed());

function encodeQuery(query = {}) {
  const encodeParameter = ([name, value]) =>
    name === 'cursor'
      ? `cursor=${Buffer.from(toText(value)).toString('base64url')}`
      : [value].flat().map((item) => `${name}=${encodeValue(item)}`);
  return Object.entries(query).flatMap(encodeParameter).join('&');
}

/** Sends a described request through a supertest client, with its placeholders filled in. */
export function sendRequest(api, request, fixtures) {
  const { method, path, role, headers = {} } = request;
  const {
    rawId = encodeValue(request.id),
    rawQuery = encodeQuery(request.query),
    rawBody = toText(request.body),
  } = request;
  const fillPlaceholders = (text) =>
    text.replace(/__([a-z]+)__/gi, (placeholder, name) => fixtures.values[name] ?? placeholder);

  return api[method](fillPlaceholders(`${path.replace(/:\w+/, rawId)}?${rawQuery}`))
    .set({ 'Content-Type': 'application/json', ...fixtures.headers[role], ...headers })
    .send(fillPlaceholders(rawBody));
}
