import { startSignedIn, TEST_CREDENTIALS } from '@test/support/community';
import { startServices } from '@test/support/startServices';

const listPeers = client => client.GET('/presence/online');

test('stores the tokens in the keychain only', async () => {
  const { platform } = await startSignedIn();

  expect([...platform.secureStore.items.values()].join()).toContain('refresh-1');
  expect([...platform.keyValueStore.items.values()].join()).not.toMatch(/(refresh|access)-1/);
});

test('stays signed in after a restart', async () => {
  const { platform, services } = await startSignedIn();
  services.stop();

  const restarted = await startServices({ platform });

  expect(restarted.services.account.store.getState().email).toBe(TEST_CREDENTIALS.email);
});

test('refreshes once for concurrent requests with an expired token', async () => {
  const { server, services } = await startSignedIn();
  server.accounts.accessTokens.clear();

  const results = await Promise.all(
    [1, 2, 3].map(() => services.account.sendAuthorized(listPeers)),
  );

  expect(results).toHaveLength(3);
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('signs out when the refresh token is refused', async () => {
  const { platform, server, services } = await startSignedIn();
  server.accounts.accessTokens.clear();
  server.accounts.refreshTokens.clear();

  await expect(services.account.sendAuthorized(listPeers)).rejects.toThrow();

  expect(services.account.isSignedIn()).toBe(false);
  expect(platform.secureStore.items.size).toBe(0);
});

test('keeps the session when the refresh cannot reach the server', async () => {
  const { server, services } = await startSignedIn();
  server.mode = 'unreachable';

  await expect(services.account.replaceAccessToken('access-1')).rejects.toThrow();

  expect(services.account.isSignedIn()).toBe(true);
});

test('stays signed out when a refresh completes after the sign-out', async () => {
  const { services } = await startSignedIn();

  await Promise.allSettled([
    services.account.replaceAccessToken('access-1'),
    services.account.signOut(),
  ]);

  expect(services.account.isSignedIn()).toBe(false);
});

test('signs out and turns sharing off while the server is unreachable', async () => {
  const { platform, server, services } = await startSignedIn({
    pskReportingOn: true,
    presenceOn: true,
  });
  server.mode = 'unreachable';

  await services.account.signOut();

  expect(services.profile.getProfile()).toMatchObject({ pskReportingOn: false, presenceOn: false });
  expect(platform.secureStore.items.size).toBe(0);
});

test('reports a session that the keychain refused', async () => {
  const { platform, services } = await startSignedIn();
  platform.secureStore.writeError = new Error('keychain is locked');

  await services.account.signIn(TEST_CREDENTIALS);

  expect(services.account.store.getState().isSessionUnsaved).toBe(true);
});
