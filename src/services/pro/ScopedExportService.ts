import { createScopeFilter, type ExportScope } from '@core/pro/exportScope';

import type { LogTransferService } from '../log/LogTransferService';
import type { EntitlementService } from './EntitlementService';

export class ScopedExportService {
  constructor(
    private readonly logTransfer: LogTransferService,
    private readonly entitlement: EntitlementService,
  ) {}

  /** Does nothing if `scope` is locked. The result goes to the store of LogTransferService. */
  async exportScope(scope: ExportScope): Promise<void> {
    if (scope.kind === 'all' || this.entitlement.isUnlocked('exportScopes')) {
      await this.logTransfer.exportAdif(createScopeFilter(scope));
    }
  }
}
