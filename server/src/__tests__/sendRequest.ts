/** Converts any JSON value to the text of a path parameter, query parameter or form field. */
function convertToText(value) {
  return typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? '');
}

function createForm(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    form.append(name, Buffer.isBuffer(value) ? new Blob([value]) : convertToText(value));
  return form;
}

/** Sends a Buffer as it is, an object with a Buffer as a multipart form, and the rest as JSON. */
function encodeBody(body) {
  if (body === undefined) return { headers: { 'content-type': false } };
  if (Buffer.isBuffer(body))
    return { data: body, headers: { 'content-type': 'application/octet-stream' } };
  if (Buffer.isBuffer(body?.file)) return { data: createForm(body) };
  return { data: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
}

/** `route` is a method and a URL pattern, such as `GET /plans/:planId`. */
export function sendRequest({ api }, route, { params, query, body }, encoded = encodeBody(body)) {
  const [method, pattern] = route.split(' ');
  const url = pattern.replace(/:\w+|\*/g, (name) =>
    encodeURIComponent(convertToText(params?.[name.replace(':', '')])),
  );
  const queryEntries = Object.entries(query ?? {}).flatMap(([name, values]) =>
    [values].flat().map((value) => [name, convertToText(value)]),
  );
  return api.request({
    ...encoded,
    method,
    url,
    params: new URLSearchParams(queryEntries),
    maxRedirects: 0,
  });
}
