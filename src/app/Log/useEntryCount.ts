import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { LogFilter } from '@core/log/filter';
import { useServices } from '@hooks/useServices';

/** The live count of entries that match `filter`, which must be memoized. null while unknown. */
export function useEntryCount(filter: LogFilter): number | null {
  const { logbook } = useServices();
  const revision = useStore(logbook.store, state => state.revision);
  const [count, setCount] = useState<number | null>(null);

  useEffect(() => {
    let isCurrent = true;
    logbook
      .countEntries(filter)
      .catch(() => null)
      .then(result => isCurrent && setCount(result));
    return () => {
      isCurrent = false;
    };
  }, [logbook, filter, revision]);

  return count;
}
