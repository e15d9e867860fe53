import { BlockList, isIP } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

function isLoopback(host: string): boolean {
  const family = isIP(host);
  return family ? LOOPBACK.check(host, family === 6 ? 'ipv6' : 'ipv4') : host === 'localhost';
}

/** Returns the address. Personal data leaves this machine only under TLS. */
export async function listen(
  app: Pick<FastifyInstance, 'listen'>,
  { host, port, tls, trustedProxy }: Pick<Settings, 'host' | 'port' | 'tls' | 'trustedProxy'>,
): Promise<string> {
  if (!tls && !trustedProxy && !isLoopback(host)) {
    throw new Error(
      `Refusing to serve plain HTTP on ${host}. Set CBHI_TLS_CERT and CBHI_TLS_KEY, or set ` +
        'CBHI_TRUSTED_PROXY to the address of the TLS proxy in front.',
    );
  }
  return app.listen({ host, port });
}
