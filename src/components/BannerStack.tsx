import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { MoreButton } from './MoreButton';

const MAX_HEIGHT_FRACTION = 0.3;
/** Less than a page, so that a line that was clipped is whole after a step. */
const SCROLL_STEP_FRACTION = 0.7;
/** An overflow up to this height hides only padding. */
const OVERFLOW_TOLERANCE = 8;

type BannerStackProps = Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>;

/** A column of banners that scrolls rather than push the controls off the screen. */
export function BannerStack(props: BannerStackProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [offsetY, setOffsetY] = useState(0);
  const maxOffsetY = contentHeight - viewportHeight;
  const isOverflowing = maxOffsetY > OVERFLOW_TOLERANCE;
  const isAtEnd = offsetY >= maxOffsetY - OVERFLOW_TOLERANCE;

  function scrollToHiddenBanners(): void {
    const nextOffsetY = Math.min(offsetY + viewportHeight * SCROLL_STEP_FRACTION, maxOffsetY);
    scrollView.current?.scrollTo({ y: isAtEnd ? 0 : nextOffsetY });
  }

  return (
    <View style={[styles.stack, { maxHeight }]}>
      <ScrollView
        ref={scrollView}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
        scrollEventThrottle={16}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={event => setOffsetY(event.nativeEvent.contentOffset.y)}
        {...props}
      />
      {isOverflowing && (
        <MoreButton
          label={isAtEnd ? 'More notices above' : 'More notices below'}
          icon={isAtEnd ? 'chevronUp' : 'chevronDown'}
          onPress={scrollToHiddenBanners}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexShrink: 1, overflow: 'hidden' },
});
