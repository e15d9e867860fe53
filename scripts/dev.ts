import { spawn } from 'node:child_process';
import { createServer, request, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { fileURLToPath } from 'node:url';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../server/src/demo';
import { EXPO_ENV, expoCli, mobileRoot, repoRoot } from './expo';

// The demo server and the app's bundler, each reloading on a change. They share one address,
// since the web app signs in to the server that it came from.

const HOST = '127.0.0.1';
const port = Number(process.env.PORT ?? 8080);
const BUNDLER = { host: 'localhost', port: port + 1 };
const SERVER = { host: HOST, port: port + 2 };

/** A path alone cannot tell them apart: `/sync` is both a route and a screen. */
function isForServer({ method, url = '', headers }: IncomingMessage): boolean {
  const isPublicRoute = /^\/(auth|health)\b/.test(url);
  return isPublicRoute || !!headers.authorization || (method === 'POST' && url === '/sync');
}

const proxy = createServer((incoming, reply) => {
  const { method, url: path, headers } = incoming;
  const target = isForServer(incoming) ? SERVER : BUNDLER;
  const onward = request({ ...target, method, path, headers }, (answer) =>
    answer.pipe(reply.writeHead(answer.statusCode!, answer.headers)),
  );
  onward.on('error', () => {
    if (!reply.headersSent) reply.writeHead(503, { refresh: '2' });
    reply.end('Starting…');
  });
  incoming.pipe(onward);
});

// The bundler announces changes over a WebSocket.
proxy.on('upgrade', ({ url, headers }, socket) => {
  const onward = connect(BUNDLER);
  const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
  onward.write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
  socket.on('error', () => onward.destroy());
  onward.on('error', () => socket.destroy());
  socket.pipe(onward).pipe(socket);
});

proxy.listen(port, HOST, () => {
  const tsx = fileURLToPath(import.meta.resolve('tsx/cli'));
  const watch = [tsx, 'watch', '--clear-screen=false', 'server/src/cli/main.ts', 'demo'];
  const children = [
    spawn(process.execPath, watch, {
      cwd: repoRoot,
      env: { ...process.env, PORT: String(SERVER.port) },
      // Its greeting names its own port, which is not the one to open.
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
    spawn(process.execPath, [expoCli, 'start', '--localhost', '--port', String(BUNDLER.port)], {
      cwd: mobileRoot,
      env: { ...process.env, ...EXPO_ENV },
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  ];
  process.on('exit', () => children.forEach((child) => child.kill()));
  for (const child of children) child.on('exit', (code) => process.exit(code ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

  const usernames = DEMO_ACCOUNTS.map(({ username }) => username).join(', ');
  console.log(`Open http://${HOST}:${port}, not the bundler's own address below.`);
  console.log(`Sign in as ${usernames}, with the password ${DEMO_PASSWORD}.`);
});
