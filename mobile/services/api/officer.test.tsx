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
