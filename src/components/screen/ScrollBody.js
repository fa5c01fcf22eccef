import { useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardController, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scrollerProps } from "@/components/base/keyboardProps";
import { useIsMotionReduced } from "@/stores/device";
import { COLUMN } from "./column";
import { Footer } from "./Footer";
import { MoreBelow, useMoreBelow } from "./MoreBelow";
import { RevealContext } from "./Revealed";

// Room for a counter or a message under the line being typed.
const CURSOR_CLEARANCE = 56;
const REVEAL_MARGIN = 16;

// Scrolling content over a pinned footer. Both the cursor and the footer stay above the keyboard.
// Its ref has `scrollToTop()` and `markPlace(viewsByName)`.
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

  const measure = (view, onMeasured) =>
    view?.measureLayout(content.current, (_x, top, _width, height) => onMeasured(top, height));

  // Notes which of these views is being read. The function that it returns puts that view back where it was.
  function markPlace(views) {
    const { offset, view: room } = sizes.current;
    let mark = null;
    for (const [name, view] of Object.entries(views)) {
      measure(view, (top) => {
        if (top <= offset + room / 2 && !(mark?.top > top)) mark = { name, top };
      });
    }
    return () =>
      offset > 0 &&
      measure(views[mark?.name], (top) => scroller.current?.scrollTo({ y: offset + top - mark.top, animated: false }));
  }

  useImperativeHandle(ref, () => ({
    markPlace,
    scrollToTop: () => scroller.current?.scrollTo({ y: 0, animated: false }),
  }));

  const reveal = (view, shouldKeepTop) =>
    measure(view, (top, height) => {
      const { offset } = sizes.current;
      const keyboardOverlap = KeyboardController.isVisible() ? KeyboardController.state().height - inset : 0;
      const room = sizes.current.view - keyboardOverlap;
      if (top >= offset && top + height <= offset + room) return;
      const [showingTop, showingEnd] = [top - REVEAL_MARGIN, top + height + REVEAL_MARGIN - room];
      const isTooTall = showingEnd > showingTop;
      const y = (isTooTall ? shouldKeepTop : top < offset) ? showingTop : showingEnd;
      scroller.current?.scrollTo({ y: Math.max(0, y), animated: !isMotionReduced });
    });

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
            <RevealContext value={reveal}>{children}</RevealContext>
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
