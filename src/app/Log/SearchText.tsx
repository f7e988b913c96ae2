import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';

type SearchTextState = readonly [text: string, setText: (text: string) => void];

const SearchTextContext = createContext<SearchTextState>(['', () => {}]);

/** Holds the text above the list, which remounts when the window crosses WIDE_LAYOUT_MIN_WIDTH. */
export function SearchTextProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const state = useState('');
  return <SearchTextContext value={state}>{children}</SearchTextContext>;
}

export function useSearchText(): SearchTextState {
  return useContext(SearchTextContext);
}
