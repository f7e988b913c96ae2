import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type { Platform } from '@platform/Platform';

import type { EntitlementService } from '../pro/EntitlementService';
import type { Service } from '../Service';
import { unsubscribeAll } from '../station/subscriptions';
import type { TransmitService } from '../station/TransmitService';

export interface DesktopInputDependencies {
  readonly platform: Pick<Platform, 'haltKey' | 'systemAudio'>;
  readonly entitlement: EntitlementService;
  readonly transmit: TransmitService;
}

/** Connects the inputs that only a computer has: the halt key, and with Pro its own sound. */
export class DesktopInputService implements Service {
  private readonly subscriptions: Unsubscribe[] = [];

  constructor(private readonly dependencies: DesktopInputDependencies) {}

  start(): void {
    const { entitlement, platform, transmit } = this.dependencies;
    const updateSystemAudio = (): void =>
      platform.systemAudio?.setAvailable(entitlement.isUnlocked('systemAudio'));
    this.subscriptions.push(entitlement.subscribe(updateSystemAudio));
    updateSystemAudio();
    if (platform.haltKey) {
      this.subscriptions.push(platform.haltKey.subscribe(() => transmit.halt()));
    }
  }

  stop(): void {
    unsubscribeAll(this.subscriptions);
  }
}
