import type { QrzErrorCode } from '@core/qrz/types';
import type { LegacyReceipt } from '@platform/Billing';

import { FakeBilling, type FakeBillingMode } from '../fakes/FakeBilling';
import { type FakeCloudMode, FakeCloudStore } from '../fakes/FakeCloudStore';
import { FakeQrzClient } from '../fakes/FakeQrzClient';
import { createOptions } from '../panel/DevControls';
import type { HostPlatform, StandIns } from './StandIns';

const BILLING_MODES: Record<string, FakeBillingMode> = {
  succeed: 'succeed',
  fail: 'fail',
  slow: 'slow',
  unreachable: 'unreachable',
  cancel: 'cancel',
  defer: 'defer',
};

const STORE_ACCOUNTS = { new: 'new', purchased: 'purchased', legacy: 'legacy' } as const;

const QRZ_MODES: Record<string, { errorCode?: QrzErrorCode; delayMs?: number; isRefusing?: true }> =
  {
    accept: {},
    slow: { delayMs: 1000 },
    refuse: { isRefusing: true },
    'bad key': { errorCode: 'invalidKey' },
    'no subscription': { errorCode: 'noSubscription' },
    unreachable: { errorCode: 'unavailable' },
  };

const CLOUD_MODES: Record<string, FakeCloudMode> = {
  available: 'available',
  'signed out': 'signedOut',
  full: 'full',
  failing: 'failed',
};

/** The Go dev server signs a receipt that its own verifier accepts. */
async function fetchLegacyReceipt({ server }: HostPlatform): Promise<LegacyReceipt> {
  const response = await server.fetch(`${server.baseUrl}/dev/receipts`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ store: 'apple', isLegacyOwner: true }),
  });
  return (await response.json()) as LegacyReceipt;
}

export function createProStandIns(
  host: HostPlatform,
): StandIns<'billing' | 'qrzClient' | 'cloudStore'> {
  const billing = new FakeBilling(host.clock);
  const qrzClient = new FakeQrzClient(host.clock);
  const cloudStore = new FakeCloudStore();

  return {
    members: { billing, qrzClient, cloudStore },
    controls: [
      {
        id: 'billing',
        label: 'Store',
        options: createOptions(BILLING_MODES, mode => (billing.mode = mode)),
      },
      {
        id: 'storeAccount',
        label: 'Store account, at the next restore',
        options: createOptions(STORE_ACCOUNTS, account => {
          billing.isPurchased = account === 'purchased';
          billing.getReceipt = async () => (account === 'legacy' ? fetchLegacyReceipt(host) : null);
        }),
      },
      {
        id: 'qrz',
        label: 'QRZ Logbook',
        options: createOptions(QRZ_MODES, ({ errorCode = null, delayMs = 0, isRefusing }) => {
          qrzClient.errorCode = errorCode;
          qrzClient.delayMs = delayMs;
          qrzClient.findRefusal = () =>
            isRefusing ? { reason: 'outsideDateRange', detail: 'outside date range' } : null;
        }),
      },
      {
        id: 'cloud',
        label: 'iCloud',
        options: createOptions(CLOUD_MODES, mode => (cloudStore.mode = mode)),
      },
    ],
  };
}
