import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ViewProps } from 'react-native';

import { useIsTouched } from '../useIsTouched';
import type { TableRow } from './tableRows';

/** A list that is scrolled less than this far counts as being at its top. */
const TOP_TOLERANCE = 8;

interface RowFreeze<Value> {
  /** `value` as it was when the freeze began, or `value` itself outside a freeze. */
  readonly displayed: Value;
  readonly isScrolled: boolean;
  /** For a view around the list. */
  readonly touchHandlers: ViewProps;
  readonly listRef: RefObject<FlashListRef<TableRow> | null>;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** Scrolls to the top, which ends a freeze that scrolling began. */
  showLatest(): void;
}

/** Holds a list's content still while a finger is on the list or it is scrolled back. */
export function useRowFreeze<Value>(value: Value): RowFreeze<Value> {
  const { isTouched, touchHandlers } = useIsTouched();
  const [isScrolled, setIsScrolled] = useState(false);
  const [frozenValue, setFrozenValue] = useState(value);
  const isFrozen = isTouched || isScrolled;
  if (!isFrozen && frozenValue !== value) {
    setFrozenValue(value);
  }

  const listRef = useRef<FlashListRef<TableRow>>(null);
  const showLatest = useCallback(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setIsScrolled(false);
  }, []);
  return {
    displayed: isFrozen ? frozenValue : value,
    isScrolled,
    touchHandlers,
    onScroll: event => setIsScrolled(event.nativeEvent.contentOffset.y > TOP_TOLERANCE),
    listRef,
    showLatest,
  };
}
