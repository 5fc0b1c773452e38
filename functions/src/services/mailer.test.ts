import { createServer, type Socket } from 'node:net';
import { expect, it } from 'vitest';
import { ANONYMOUS_CALLER } from '@lichthof/dev/seed/actors';
import { requestSignup } from '@lichthof/functions/accounts/requestSignup';
import { listenOnLoopback, LOOPBACK_HOST } from '@test/backend/loopbackServer';
import { createTestBackend } from '@test/backend/testBackend';
import { createSmtpMailer } from './mailer';

function refuseRecipient(socket: Socket) {
  socket.write('220 Ready\r\n');
  socket.on('data', (command) =>
    socket.write(String(command).startsWith('RCPT') ? '451 Try again later\r\n' : '250 OK\r\n'),
  );
}

it.each([
  ['closes the connection', (socket: Socket) => void socket.end()],
  ['refuses the session', (socket: Socket) => void socket.end('421 Service not available\r\n')],
  ['refuses the recipient', refuseRecipient],
])('makes requestSignup answer mailFailed if the SMTP server %s', async (_name, handleConnection) => {
  const { services } = await createTestBackend();
  const port = await listenOnLoopback(createServer(handleConnection));
  const mailer = createSmtpMailer(`smtp://${LOOPBACK_HOST}:${port}`, 'team@lichthof.example');

  const result = await requestSignup({ ...services, mailer }, ANONYMOUS_CALLER, { email: 'lena@tum.de', locale: 'de' });

  expect(result).toEqual({ status: 'mailFailed' });
});
