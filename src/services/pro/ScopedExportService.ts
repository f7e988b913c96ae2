import type { Unsubscribe } from '@appTypes/Unsubscribe';
import { createScopeFilter, type ExportScope } from '@core/pro/exportScope';

import type { LogTransferService } from '../log/LogTransferService';
import type { Service } from '../Service';
import type { EntitlementService } from './EntitlementService';

/** Unlocks the export filters of LogTransferService, which refuses them by default. */
export class ScopedExportService implements Service {
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly logTransfer: LogTransferService,
    private readonly entitlement: EntitlementService,
  ) {}

  start(): void {
    this.unsubscribe = this.entitlement.subscribe(() => this.applyEntitlement());
    this.applyEntitlement();
  }

  stop(): void {
    this.unsubscribe?.();
  }

  /** Does nothing if `scope` is locked. The result goes to the store of LogTransferService. */
  exportScope(scope: ExportScope): Promise<void> {
    return this.logTransfer.exportAdif(createScopeFilter(scope));
  }

  private applyEntitlement(): void {
    this.logTransfer.setExportFilterAllowed(this.entitlement.isUnlocked('exportScopes'));
  }
}
