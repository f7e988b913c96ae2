import { useState } from 'react';

import { useEntryCount } from '@app/Log/useEntryCount';
import { createScopeFilter, type ExportScope } from '@core/pro/exportScope';

/** The live number of entries in `scope`. null while it is unknown, or `scope` is null. */
export function useScopeCount(scope: ExportScope | null): number | null {
  const nextFilter = createScopeFilter(scope ?? { kind: 'all' });
  // `useEntryCount` queries again for each new object, so an equal filter keeps its identity.
  const [filter, setFilter] = useState(nextFilter);
  if (JSON.stringify(nextFilter) !== JSON.stringify(filter)) {
    setFilter(nextFilter);
  }
  const count = useEntryCount(filter);
  return scope ? count : null;
}
