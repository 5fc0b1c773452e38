import { execFileSync } from 'node:child_process';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { createSecureServer } from 'node:http2';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { listenOnLoopback, LOOPBACK_HOST } from './loopbackServer';

export interface MockResponse {
  status: number;
  body: object;
}

/** Returns a request handler that records each request and answers with `status` and `body`. */
function createRecorder({ status, body }: MockResponse) {
  const requests: { path?: string; headers: IncomingHttpHeaders; body: unknown }[] = [];
  function handleRequest(
    request: Readable & { url?: string; headers: IncomingHttpHeaders },
    response: { writeHead(status: number, headers: Record<string, string>): { end(body: string): unknown } },
  ) {
    void json(request).then((requestBody) => {
      requests.push({ path: request.url, headers: request.headers, body: requestBody });
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    });
  }
  return { requests, handleRequest };
}

/** firebase-admin has no setting for the FCM host, so `httpAgent` connects each of its requests to the mock. */
export async function startFcmMock(response: MockResponse) {
  const { requests, handleRequest } = createRecorder(response);
  const port = await listenOnLoopback(createServer(handleRequest));
  const httpAgent = Object.assign(new Agent(), { createConnection: () => connect(port, LOOPBACK_HOST) });
  return { requests, httpAgent };
}

/** APNs speaks HTTP/2 over TLS only, so the mock has a self-signed certificate, which the client takes as `ca`. */
export async function startApnsMock(response: MockResponse) {
  const opensslArguments = `req -x509 -newkey rsa:2048 -nodes -keyout - -days 1 -subj /CN=mock -addext subjectAltName=IP:${LOOPBACK_HOST}`;
  const keyAndCertificate = execFileSync('openssl', opensslArguments.split(' '), { encoding: 'utf8', stdio: 'pipe' });
  const certificate = keyAndCertificate.slice(keyAndCertificate.indexOf('-----BEGIN CERTIFICATE'));
  const { requests, handleRequest } = createRecorder(response);
  const port = await listenOnLoopback(createSecureServer({ key: keyAndCertificate, cert: certificate }, handleRequest));
  return { requests, connection: { address: `${LOOPBACK_HOST}:${port}`, port, ca: [certificate] } };
}
