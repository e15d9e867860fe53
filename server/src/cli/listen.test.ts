import { describe, expect, it, vi } from 'vitest';
import { listen } from './listen';

describe('listening', () => {
  const attempt = async (settings: object) => {
    const app = { listen: vi.fn() };
    await listen(app, { port: 0, host: '', ...settings });
    return app.listen.mock.calls.length;
  };

  it.each(['0.0.0.0', '::', '192.0.2.1', '127.0.0.1.example'])('refuses plain HTTP on %s', (host) =>
    expect(attempt({ host })).rejects.toThrow('plain HTTP'),
  );

  it.each([
    { host: '127.0.0.1' },
    { host: '::1' },
    { host: 'localhost' },
    { host: '0.0.0.0', trustedProxy: ['127.0.0.1'] },
    { host: '0.0.0.0', tls: { cert: '', key: '' } },
  ])('is allowed with %j', (settings) => expect(attempt(settings)).resolves.toBe(1));
});
