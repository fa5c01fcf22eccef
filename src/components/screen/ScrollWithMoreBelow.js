import { useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { Icon } from "@/components/base/Icon";
import { scrollerProps } from "@/components/base/keyboardProps";
import { FixedText } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { useIsMotionReduced } from "@/stores/device";

// Less than this is only padding.
const WORTH_SAYING = 24;

// A scrolling area that says when it holds more. Cut at the edge of a card, it would otherwise look complete.
export function ScrollWithMoreBelow(props) {
  const scroller = useRef(null);
  const isMotionReduced = useIsMotionReduced();
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <View className="shrink grow">
      <ScrollView
        ref={scroller}
        persistentScrollbar
        scrollEventThrottle={50}
        onLayout={(event) => setViewHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={(event) => setHasScrolled(event.nativeEvent.contentOffset.y > WORTH_SAYING / 2)}
        {...scrollerProps}
        {...props}
      />
      {!hasScrolled && contentHeight - viewHeight > WORTH_SAYING && (
        <Touchable
          testID="more-below"
          aria-label="More below"
          className="absolute bottom-0 h-14 w-full flex-row items-center justify-center gap-2 border-t border-line bg-sheet"
          shouldGuardNextTap
          onPress={() => scroller.current?.scrollToEnd({ animated: !isMotionReduced })}
        >
          <FixedText fontSize={19} tone="action">
            More below
          </FixedText>
          <Icon name="down" tone="action" />
        </Touchable>
      )}
    </View>
  );
}
