import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useScrollToTop } from "@react-navigation/native";
import { useContext, useRef } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Problem } from "@/components/base/Problem";
import { BesideSos } from "./BesideSos";
import { HeaderBand } from "./HeaderBand";
import { ScrollBody } from "./ScrollBody";
import { SOS_CLEARANCE, SosButton } from "./SosButton";
import { Toast } from "./Toast";

// The header band, the page, and SOS: beside the pinned `footer` if there is one, and floating if not.
// A screen whose child is its own list passes `isScrolling={false}`.
export function Screen({
  testID,
  isDense,
  footnote,
  footer,
  failure,
  isScrolling = true,
  bodyRef,
  children,
  ...header
}) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const ownBodyRef = useRef(null);
  const body = bodyRef ?? ownBodyRef;
  useScrollToTop(body);
  const isSosFloating = !footer;

  const pinned = footer && (
    <>
      {footnote}
      <Problem message={failure} />
      <BesideSos>{footer}</BesideSos>
    </>
  );

  return (
    <View testID={testID} className="flex-1 bg-page">
      <HeaderBand {...header} />
      <View className="flex-1">
        {isScrolling ? (
          <ScrollBody
            ref={body}
            bottomInset={bottomInset}
            className={isDense ? "gap-6 pt-3" : "gap-6 pt-5"}
            paddingBottom={isSosFloating ? SOS_CLEARANCE + bottomInset : undefined}
            footer={pinned}
            footerClassName="border-t border-line bg-page"
          >
            {children}
          </ScrollBody>
        ) : (
          children
        )}
        {isSosFloating && (
          <>
            <Toast className="absolute left-4 right-24" style={{ bottom: bottomInset + 4 }} />
            <View className="absolute right-4" style={{ bottom: bottomInset + 12 }}>
              <SosButton />
            </View>
          </>
        )}
      </View>
    </View>
  );
}
