import { SLOW_BILLING_DELAY_MS } from '@dev/fakes/FakeBilling';
import { unavailableBilling } from '@platform/Billing';
import { createTestPlatform } from '@test/support/createTestPlatform';
import { waitForPromises } from '@test/support/logFixtures';
import { addContacts, startProServices } from '@test/support/pro';
import { createDesktopTestPlatform } from '@test/support/radio';
import { startServices } from '@test/support/startServices';

const RECEIPT = { store: 'apple', signedData: 'signed' };
const ROUTE = 'POST /receipts/legacy';

function createPlatformWithReceipt(isLegacyOwner) {
  const platform = createTestPlatform();
  platform.billing.getReceipt = async () => RECEIPT;
  const body = isLegacyOwner ? { isLegacyOwner, receiptId: 'receipt-1' } : { isLegacyOwner };
  platform.server.publicRoutes.set(ROUTE, () => ({ status: 200, body }));
  return platform;
}

async function launchApp(platform) {
  const { services } = await startServices({ platform });
  await waitForPromises();
  await waitForPromises();
  return services;
}

describe('features', () => {
  const COMMON_FEATURES = ['autoReply', 'messageLoop', 'exportScopes', 'qrzLogbook'];

  test.each([
    ['ios', [...COMMON_FEATURES, 'cloudSync']],
    ['android', COMMON_FEATURES],
    ['desktop', [...COMMON_FEATURES, 'radioControl', 'bandHopping']],
  ])('lists the features of %s', async (deviceKind, expected) => {
    const { entitlement } = await launchApp(createTestPlatform({ deviceKind }));

    expect(entitlement.deviceFeatures).toEqual(expected);
  });

  test('lists system audio on a desktop that can capture it', async () => {
    const { entitlement } = await launchApp(createDesktopTestPlatform().platform);

    expect(entitlement.deviceFeatures).toContain('systemAudio');
  });

  test('keeps a desktop feature locked on a phone with Pro', async () => {
    const { services } = await startProServices();

    expect(services.entitlement.isUnlocked('radioControl')).toBe(false);
  });

  test('exports no Pro scope in the free tier', async () => {
    const { services, platform } = await startServices();
    await addContacts(services.logbook, [{}]);

    await services.logTransfer.exportAdif({ band: '20m' });

    expect(platform.fileStore.sharedFiles).toEqual([]);
  });
});

describe('purchase', () => {
  test('keeps Pro at a launch without the store or the network', async () => {
    const { platform } = await startProServices();
    platform.billing.mode = 'unreachable';
    platform.network.setOnline(false);

    const { entitlement } = await launchApp(platform);

    expect(entitlement.store.getState().entitlement).toMatchObject({
      pro: true,
      source: 'purchase',
    });
  });

  test('ignores a second action while a slow purchase is pending', async () => {
    const { services, platform } = await startServices();
    platform.billing.mode = 'slow';

    void services.purchase.buyPro();
    await services.purchase.restorePurchase();
    await platform.clock.advance(SLOW_BILLING_DELAY_MS);

    expect(services.purchase.store.getState().result).toEqual({ action: 'buy', kind: 'unlocked' });
  });

  test('unlocks Pro and reports it when the entitlement cannot be stored', async () => {
    const { services, platform } = await startServices();
    platform.keyValueStore.writeError = new Error('Disk full');

    await services.purchase.buyPro();

    expect(services.entitlement.store.getState()).toMatchObject({
      entitlement: { pro: true },
      isUnsaved: true,
    });
  });

  test('never grants Pro with the billing of a release build', async () => {
    const { entitlement, purchase } = await launchApp(
      createTestPlatform({ billing: unavailableBilling }),
    );

    await purchase.buyPro();
    await purchase.restorePurchase();

    expect(entitlement.isPro()).toBe(false);
    expect(purchase.store.getState().result.kind).toBe('unavailable');
  });

  test('starts free if the stored entitlement is unreadable', async () => {
    const platform = createTestPlatform();
    await platform.keyValueStore.setItem('entitlement', '{"version":1,');

    expect((await launchApp(platform)).entitlement.isPro()).toBe(false);
  });
});

describe('legacy receipt', () => {
  test('grants Pro at launch when the server verifies the receipt', async () => {
    const { entitlement } = await launchApp(createPlatformWithReceipt(true));

    expect(entitlement.store.getState().entitlement).toMatchObject({
      pro: true,
      source: 'legacy',
      receiptId: 'receipt-1',
    });
  });

  test('stays free while the server is unreachable, and retries at the next launch', async () => {
    const platform = createPlatformWithReceipt(true);
    platform.server.mode = 'unreachable';
    const firstLaunch = await launchApp(platform);
    platform.server.mode = 'accept';

    const secondLaunch = await launchApp(platform);

    expect(firstLaunch.entitlement.isPro()).toBe(false);
    expect(secondLaunch.entitlement.isPro()).toBe(true);
  });

  test('does not send the receipt again after the server has said no', async () => {
    const platform = createPlatformWithReceipt(false);
    await launchApp(platform);

    const { entitlement } = await launchApp(platform);

    expect(entitlement.isPro()).toBe(false);
    expect(platform.server.getRequests(ROUTE)).toHaveLength(1);
  });

  test('does not revoke a purchase when the server says no afterwards', async () => {
    const { entitlement, purchase } = await launchApp(createPlatformWithReceipt(false));
    await purchase.buyPro();

    await entitlement.verifyLegacyReceipt();

    expect(entitlement.isPro()).toBe(true);
  });

  test('reports a restore whose receipt could not be verified', async () => {
    const platform = createPlatformWithReceipt(true);
    platform.server.mode = 'unreachable';
    const { purchase } = await launchApp(platform);

    await purchase.restorePurchase();

    expect(purchase.store.getState().result.kind).toBe('unverified');
  });
});
