import { ApiClient, REQUEST_TIMEOUT_MS } from '@api/ApiClient';
import { FakeClock } from '@dev/fakes/FakeClock';
import { FakeServer } from '@dev/fakes/FakeServer';

function createClient() {
  const clock = new FakeClock(0);
  const server = new FakeServer(clock);
  const api = new ApiClient(server, clock);
  const send = () =>
    api.send(client => client.POST('/auth/register', { body: { email: 'a@example.com' } }));
  return { clock, server, send };
}

test('rejects with timeout when the server does not answer', async () => {
  const { clock, server, send } = createClient();
  server.mode = 'timeout';

  const result = send().catch(error => error);
  await clock.advance(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'timeout' });
});

test('rejects with the code and retry delay of the server', async () => {
  const { server, send } = createClient();
  server.mode = 'rateLimit';

  await expect(send()).rejects.toMatchObject({ code: 'rate_limited', retryAfterSec: 60 });
});

test('rejects with unreachable when the connection fails', async () => {
  const { server, send } = createClient();
  server.mode = 'unreachable';

  await expect(send()).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([
  [502, 'service_unavailable'],
  [200, 'unreachable'],
])('rejects an HTML page with status %d as %s', async (status, code) => {
  const { server, send } = createClient();
  server.fetch = async () => new Response('<html>Gateway</html>', { status });

  await expect(send()).rejects.toMatchObject({ code });
});

test('sends nothing when baseUrl is null', async () => {
  const { server, send } = createClient();
  server.baseUrl = null;

  await expect(send()).rejects.toMatchObject({ code: 'not_configured' });
  expect(server.requests).toEqual([]);
});
