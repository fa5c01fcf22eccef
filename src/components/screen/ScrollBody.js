import { useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scrollerProps } from "@/components/base/keyboardProps";
import { useIsMotionReduced } from "@/stores/device";
import { COLUMN } from "./column";
import { Footer } from "./Footer";
import { MoreBelow, useMoreBelow } from "./MoreBelow";

// Room for a counter or a message under the line being typed.
const CURSOR_CLEARANCE = 56;
const REVEAL_MARGIN = 16;

// Scrolling content over a pinned footer. Both the cursor and the footer stay above the keyboard.
// Its ref has `scrollToTop()`, and `reveal(view)`, which brings a view into sight, or its end if it is too tall.
export function ScrollBody({
  ref,
  footer,
  footerClassName = "",
  className = "",
  paddingBottom = 16,
  bottomInset,
  isMoreSpelledOut,
  children,
}) {
  const safeBottom = useSafeAreaInsets().bottom;
  const inset = bottomInset ?? safeBottom;
  const isMotionReduced = useIsMotionReduced();
  const [footerHeight, setFooterHeight] = useState(0);
  const scroller = useRef(null);
  const content = useRef(null);
  const { handlers, sizes, hasMore, isAtTop } = useMoreBelow();

  useImperativeHandle(ref, () => ({
    scrollToTop: () => scroller.current?.scrollTo({ y: 0, animated: false }),
    reveal: (view) =>
      view?.measureLayout(content.current, (_x, top, _width, height) => {
        const showingEnd = top + height + REVEAL_MARGIN - sizes.current.view;
        if (top >= sizes.current.offset && showingEnd - REVEAL_MARGIN <= sizes.current.offset) return;
        const y = Math.max(0, top - REVEAL_MARGIN, showingEnd);
        scroller.current?.scrollTo({ y, animated: !isMotionReduced });
      }),
  }));

  return (
    <>
      <View className="flex-1">
        <KeyboardAwareScrollView
          ref={scroller}
          bottomOffset={Math.max(0, footerHeight - inset) + CURSOR_CLEARANCE}
          {...handlers}
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1 }}
          contentContainerStyle={{ flexGrow: 1 }}
          {...scrollerProps}
        >
          <View ref={content} collapsable={false} className={`${COLUMN} grow ${className}`} style={{ paddingBottom }}>
            {children}
          </View>
        </KeyboardAwareScrollView>
        <MoreBelow hasMore={hasMore} isAtTop={isAtTop} isSpelledOut={isMoreSpelledOut} scroller={scroller} />
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: inset }}>
          <Footer
            className={footerClassName}
            inset={inset}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}
