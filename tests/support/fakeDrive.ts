import { createServer, request } from 'node:http';

const GOOGLE = 'https://www.googleapis.com';
const PAGE_SIZE = 2;
const REASONS = { 401: 'UNAUTHENTICATED', 404: 'NOT_FOUND', 429: 'RESOURCE_EXHAUSTED', 500: 'INTERNAL' };

/** A `fetch` that can reach one loopback port and nothing else. It sends the client's headers as they are. */
const fetchFrom =
  (port) =>
  (url, { method = 'GET', headers, body, signal }) =>
    new Promise((resolve, reject) => {
      if (!url.startsWith(`${GOOGLE}/`)) throw new Error(`Unexpected request to ${url}`);
      const call = request({ host: '127.0.0.1', port, path: url.slice(GOOGLE.length), method, headers }, (response) =>
        textOf(response).then((text) => {
          const { statusCode: status } = response;
          resolve({ ok: status < 300, status, text: async () => text, json: async () => JSON.parse(text) });
        }, reject),
      );
      signal.addEventListener('abort', () => call.destroy(new Error('Aborted')));
      call.on('error', reject).end(body);
    });

async function textOf(stream) {
  let text = '';
  for await (const chunk of stream.setEncoding('utf8')) text += chunk;
  return text;
}

/** The part of Drive v3 that the library calls, on loopback. Each token names an account: `account/anything`. */
export async function startDrive() {
  let lastId = 0;
  const drive = {
    files: [],
    expired: new Set(),
    requests: [],
    /** Returns a status to refuse a request with, or 'hang' to carry it out and never answer. */
    fault: () => undefined,
    add(account, name, text) {
      drive.files.push({ id: `id${++lastId}`, account, name, text });
      return { id: `id${lastId}` };
    },
  };

  function answer(account, method, { pathname, searchParams }, body) {
    const files = drive.files.filter((file) => file.account === account);
    if (method === 'POST') {
      const [, metadata, text] = /\r\n\r\n(.*?)\r\n--.*?\r\n\r\n(.*)\r\n--\w+--$/s.exec(body) ?? [];
      const { name, parents } = JSON.parse(metadata ?? '{}');
      return parents?.[0] === 'appDataFolder' ? [200, drive.add(account, name, text)] : [400];
    }
    if (pathname === '/drive/v3/files') {
      if (searchParams.get('spaces') !== 'appDataFolder') return [403];
      const name = /name = '(.*?)'/.exec(searchParams.get('q'))?.[1];
      const found = files.filter((file) => !name || file.name === name);
      const start = Number(searchParams.get('pageToken'));
      const page = found.slice(start, start + PAGE_SIZE).map(({ id, name }) => ({ id, name, mimeType: 'text/plain' }));
      return [200, { files: page, nextPageToken: found[start + PAGE_SIZE] && `${start + PAGE_SIZE}` }];
    }
    const file = files.find(({ id }) => pathname.endsWith(`/files/${id}`));
    if (!file) return [404];
    if (method === 'GET') return [200, file.text];
    if (method === 'PATCH') return [200, { id: Object.assign(file, { text: body }).id }];
    drive.files.splice(drive.files.indexOf(file), 1);
    return [204, ''];
  }

  const server = createServer(async (incoming, response) => {
    const url = new URL(incoming.url, 'http://127.0.0.1');
    const token = incoming.headers.authorization.slice('Bearer '.length);
    const body = await textOf(incoming).catch(() => '');
    drive.requests.push(`${incoming.method} ${incoming.url}`);
    const fault = drive.expired.has(token) ? 401 : drive.fault(incoming.method, incoming.url);
    const [code, result = { error: { code, message: 'Refused', status: REASONS[code] } }] =
      typeof fault === 'number' ? [fault] : answer(token.split('/')[0], incoming.method, url, body);
    if (fault !== 'hang') response.writeHead(code).end(typeof result === 'string' ? result : JSON.stringify(result));
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));

  return Object.assign(drive, {
    fetch: fetchFrom(server.address().port),
    stop: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  });
}
