import { z } from 'zod';
import { createHttp, TIMED_OUT } from './http';

// React Native's own XMLHttpRequest and the real axios, over a native half that fails.

const mockListeners = new Map();
let mockWords;

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener: (event, listener) => (mockListeners.set(event, listener), { remove() {} }),
    abortRequest() {},
    sendRequest(...args) {
      args.find((arg) => typeof arg === 'function')(1);
      setTimeout(() => mockListeners.get('didCompleteNetworkResponse')([1, mockWords, false]));
    },
  },
}));
jest.mock('axios', () => {
  global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  return jest.requireActual('axios');
});

function failWith(words) {
  mockWords = words;
  const http = createHttp('https://cbhi.invalid', async () => true);
  return http(z.unknown(), { url: '/sync', method: 'POST' }).catch((error) => error);
}

test.each([
  [
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    'certificate_untrusted',
  ],
  [
    'Hostname 192.168.1.10 not verified:\n    certificate: sha256/x\n    DN: CN=office',
    'certificate_untrusted',
  ],
  [
    'The certificate for this server is invalid. You might be connecting to a server that is pretending to be “192.168.1.10”',
    'certificate_untrusted',
  ],
  ['Chain validation failed', 'certificate_date'],
  ['Unacceptable certificate: CN=Office CA', 'certificate_date'],
  ['The certificate for this server has expired.', 'certificate_date'],
  ['The certificate for this server is not yet valid.', 'certificate_date'],
  ['SSL handshake aborted: ssl=0x7a: I/O error during system call', 'network_error'],
  ['Failed to connect to /192.168.1.10:8443', 'network_error'],
])('"%s" is %s', async (words, problem) => {
  expect((await failWith(words)).problem).toBe(problem);
});

test("Android's limit on a whole call is a timeout, which uses no attempt", async () => {
  expect(await failWith('timeout')).toMatchObject({
    problem: 'offline',
    details: { status: TIMED_OUT },
  });
});
