import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const PASSWORD = 'p@ss:word';

/** Collects parsed `messages`. While `isRefusing` is true, each recipient is answered with 451. */
export async function startSmtpServer() {
  const state = { messages: [], isRefusing: false };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: password === PASSWORD ? username : undefined }),
    onRcptTo: (_address, _session, callback) =>
      callback(
        state.isRefusing
          ? Object.assign(new Error('Try again later'), { responseCode: 451 })
          : null,
      ),
    onData: async (stream, _session, callback) => {
      state.messages.push(await simpleParser(stream));
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(state, {
    url: `smtp://putlog:${encodeURIComponent(PASSWORD)}@127.0.0.1:${server.server.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
