import { ApiError, COMPACT_JSON_TYPE, compactJson } from '@cbhi/domain';
import { createApiClient } from './officer';

test('a phone hands a large batch over as text, the only body that Android keeps the gzip header on', async () => {
  const http = jest.fn();
  const request = { items: [], epoch: 'e'.repeat(600) };
  await createApiClient(http).sync('token', request);
  expect(http.mock.calls[0][1]).toMatchObject({
    data: JSON.stringify(request),
    headers: { 'Content-Encoding': 'gzip' },
  });
});

test('a server that refuses compact JSON, as release 1.0 does, gets the same items plain', async () => {
  const http = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('invalid_request', { status: 415 }))
    .mockResolvedValue({ results: [] });
  const request = { items: ['a', 'b', 'c', 'd', 'e'].map((id) => ({ id })) };
  expect(await createApiClient(http).sync('token', request)).toEqual({ results: [] });
  expect(http.mock.calls.map(([, { headers, data }]) => [headers['Content-Type'], data])).toEqual([
    [COMPACT_JSON_TYPE, JSON.stringify(compactJson(request))],
    ['application/json', JSON.stringify(request)],
  ]);
});
