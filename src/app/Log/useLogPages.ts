import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import type { LogFilter } from '@core/log/filter';
import type { LogPage } from '@database/LogRepository';
import { useServices } from '@hooks/useServices';
import { PAGE_SIZE } from '@services/log/LogbookService';

interface LoadedPages extends LogPage {
  readonly filter: LogFilter;
}

export interface LogPages {
  /** null until the first page has loaded. Earlier results stay while a new search loads. */
  readonly pages: LoadedPages | null;
  readonly failure: { readonly error: unknown } | null;
  loadNextPage(): void;
  reload(): void;
}

/** The entries that match `filter`, a page at a time, loaded again whenever the log changes. */
export function useLogPages(filter: LogFilter): LogPages {
  const { logbook } = useServices();
  const revision = useStore(logbook.store, state => state.revision);
  const [pages, setPages] = useState<LoadedPages | null>(null);
  const [failure, setFailure] = useState<LogPages['failure']>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const latestPages = useRef(pages);

  useEffect(() => {
    latestPages.current = pages;
  }, [pages]);

  useEffect(() => {
    let isCurrent = true;
    // Reloading as many entries as are shown keeps the scroll position.
    const shown = latestPages.current;
    const limit = Math.max(shown?.filter === filter ? shown.entries.length + 1 : 0, PAGE_SIZE);
    logbook.listEntries(filter, { limit }).then(
      page => {
        if (isCurrent) {
          setPages({ ...page, filter });
          setFailure(null);
        }
      },
      error => isCurrent && setFailure({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [logbook, filter, revision, reloadCount]);

  const loadNextPage = useCallback(() => {
    if (!pages || pages.nextMaxDateMs === null) {
      return;
    }
    logbook.listEntries(pages.filter, { maxDateMs: pages.nextMaxDateMs }).then(
      page => {
        const extended = { ...pages, ...page, entries: [...pages.entries, ...page.entries] };
        setPages(current => (current === pages ? extended : current));
      },
      error => setFailure({ error }),
    );
  }, [logbook, pages]);

  return { pages, failure, loadNextPage, reload: () => setReloadCount(count => count + 1) };
}
