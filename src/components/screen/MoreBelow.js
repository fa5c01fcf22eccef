import { useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { Icon } from "@/components/base/Icon";
import { scrollerProps } from "@/components/base/keyboardProps";
import { FixedText } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { useTheme } from "@/hooks/useTheme";
import { useIsMotionReduced } from "@/stores/device";

// Less than this is only padding.
const WORTH_SAYING = 8;

// Follows a scroll view through its `handlers`. `sizes.current` is `{ view, content, offset }`.
export function useMoreBelow() {
  const sizes = useRef({ view: Infinity, content: 0, offset: 0 });
  const [hasMore, setHasMore] = useState(false);
  const [isAtTop, setIsAtTop] = useState(true);

  function update(change) {
    const { view, content, offset } = Object.assign(sizes.current, change);
    setHasMore(content - view - offset > WORTH_SAYING);
    setIsAtTop(offset <= WORTH_SAYING);
  }

  const handlers = {
    scrollEventThrottle: 16,
    onLayout: (event) => update({ view: event.nativeEvent.layout.height }),
    onContentSizeChange: (_width, content) => update({ content }),
    onScroll: (event) => update({ offset: event.nativeEvent.contentOffset.y }),
  };
  return { hasMore, isAtTop, sizes, handlers };
}

// Content that is cut between two cards looks complete, so a shadow marks the edge. Where nobody can be expected to
// notice that, `isSpelledOut` adds a button, until the user has scrolled.
export function MoreBelow({ hasMore, isAtTop, isSpelledOut, scroller, tone = "edge" }) {
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  if (!hasMore) return null;
  if (!isSpelledOut || !isAtTop) {
    return (
      <View testID="more-below-edge" pointerEvents="none" className="absolute bottom-0 h-4 w-full overflow-hidden">
        <View className="mt-4 h-4" style={{ boxShadow: `0 0 12px 3px ${colors[tone]}` }} />
      </View>
    );
  }
  return (
    <Touchable
      testID="more-below"
      aria-label="More below"
      className="absolute bottom-0 h-14 w-full flex-row items-center justify-center gap-2 border-y border-line bg-sheet"
      shouldGuardNextTap
      onPress={() => scroller.current?.scrollToEnd({ animated: !isMotionReduced })}
    >
      <FixedText fontSize={19} tone="action">
        More below
      </FixedText>
      <Icon name="down" tone="action" />
    </Touchable>
  );
}

// For an area that is only as tall as its content.
export function ScrollWithMoreBelow({ isSpelledOut = true, tone, ...props }) {
  const scroller = useRef(null);
  const { handlers, hasMore, isAtTop } = useMoreBelow();
  return (
    <View className="shrink grow">
      <ScrollView ref={scroller} {...handlers} {...scrollerProps} {...props} />
      <MoreBelow hasMore={hasMore} isAtTop={isAtTop} isSpelledOut={isSpelledOut} scroller={scroller} tone={tone} />
    </View>
  );
}
