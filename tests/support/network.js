// What lies between the phones and the real server, on loopback: it can lose, hold or change things.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** What a rule returns to drop the connection. */
export const LOST = null;

export const SERVER_FAULT = {
  status: 500,
  body: { code: 'serverFault', message: 'Sample fault.' },
};

/** What a proxy or a Wi-Fi's sign-in page may answer in the server's place. */
export const GATEWAY_ANSWERS = [
  ...[200, 401, 403, 404, 502].map((status) => ({
    status,
    type: 'text/html',
    body: '<h1>No</h1>',
  })),
  { status: 200, body: { ok: true } },
  { status: 401, body: { code: 'UNAUTHORIZED', message: 'Sample gateway.' } },
  { status: 403, body: { message: 'Forbidden' } },
];

const forward = async (serverUrl, { method, url, headers, body }) => {
  const response = await fetch(serverUrl + url, {
    method,
    headers: Object.entries(headers).filter(([name]) =>
      /^(authorization|content-type)$/.test(name),
    ),
    body: body.length > 0 ? body : undefined,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, type: response.headers.get('content-type'), body: bytes };
};

// Asking which files the server holds is not an upload.
const isCall = (made, call) => (call === 'POST /media' ? made === call : made.startsWith(call));

/**
 * `network.rule(request, pass)` gives each request's answer, or LOST; `pass()` gives the server's.
 * `network.calls` lists every request as its method and path.
 */
export const startNetwork = async (serverUrl) => {
  const network = { calls: [] };
  network.mend = () => (network.rule = (_, pass) => pass());
  /** Applies `rule` to the next request that starts with `call`, such as 'POST /media'. */
  network.once = (call, rule) => {
    const earlier = network.rule;
    let isUsed = false;
    network.rule = (request, pass) => {
      if (isUsed || !isCall(request.call, call)) return earlier(request, pass);
      isUsed = true;
      return rule(request, pass);
    };
  };
  network.count = (call) => network.calls.filter((made) => isCall(made, call)).length;
  network.mend();

  const listener = createServer(async (incoming, outgoing) => {
    const { method, url, headers } = incoming;
    const body = await buffer(incoming).catch(() => null);
    const request = { call: `${method} ${url.split('?')[0]}`, method, url, headers, body };
    network.calls.push(request.call);
    const answer = body && (await network.rule(request, () => forward(serverUrl, request)));
    if (!answer) return outgoing.destroy();
    outgoing.writeHead(answer.status, { 'content-type': answer.type ?? 'application/json' });
    return outgoing.end(answer.type ? answer.body : JSON.stringify(answer.body));
  });
  // After a stall, closing an idle connection would lose the request that has just come on it.
  listener.keepAliveTimeout = 0;
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  network.url = `http://127.0.0.1:${listener.address().port}`;
  network.close = () => listener.close().closeAllConnections();
  return network;
};

export const loseRequest = () => LOST;

export const loseAnswer = (_, pass) => pass().then(() => LOST);
