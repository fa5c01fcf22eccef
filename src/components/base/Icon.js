import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";

// Strokes on a grid of 24.
const PATHS = {
  back: "M15 5l-7 7 7 7",
  forward: "M9 5l7 7-7 7",
  bin: "M4.5 7h15M9.5 7V4.5h5V7M6.5 7l1 13h9l1-13M10.2 11v5.5M13.8 11v5.5",
  note: "M6 3.5h9l3.5 3.5v13.5H6zM9.5 11h5.5M9.5 15h5.5",
  down: "M5 9l7 7 7-7",
  up: "M5 15l7-7 7 7",
  cross: "M6.5 6.5l11 11M17.5 6.5l-11 11",
  pause: "M8.5 5.5v13M15.5 5.5v13",
  play: "M8 5.5v13L18.5 12z",
  sound: "M4 9.5h3.5L12 5.5v13l-4.5-4H4zM15.5 9.5a3.5 3.5 0 010 5M18 6.5a7.5 7.5 0 010 11",
  muted: "M4 9.5h3.5L12 5.5v13l-4.5-4H4zM16 9.5l5 5M21 9.5l-5 5",
  check: "M5 12.5l4.5 4.5L19 7.5",
  plus: "M12 5v14M5 12h14",
  home: "M4 11l8-7 8 7v8a1 1 0 01-1 1h-4v-6H9v6H5a1 1 0 01-1-1z",
  clock: "M12 3.5a8.5 8.5 0 100 17 8.5 8.5 0 000-17zM12 7.5V12l3 2",
  bars: "M5 20v-7M12 20V5M19 20V9.5",
  book: "M12 6.5C10 5 7 4.5 3.5 5v13c3.5-.5 6.5 0 8.5 1.5 2-1.5 5-2 8.5-1.5V5C17 4.5 14 5 12 6.5zv13",
  settings:
    "M4 7h8M18 7h2M15 4.5a2.5 2.5 0 100 5 2.5 2.5 0 000-5zM4 17h2M12 17h8M9 14.5a2.5 2.5 0 100 5 2.5 2.5 0 000-5z",
  filter: "M4 7h16M7 12h10M10 17h4",
  pencil: "M4 20l1-4.5L16 4.5l3.5 3.5-11 11zM13.5 7l3.5 3.5",
  moon: "M20 14.5A8.5 8.5 0 019.5 4 8.5 8.5 0 1020 14.5z",
  info: "M12 3.5a8.5 8.5 0 100 17 8.5 8.5 0 000-17zM12 11v5.5M12 7.7v.1",
  leaf: "M5 19C4 10 10 4.5 20 4.5 20 14 15 20 7.5 18M4 20.5L13 11",
  eye: "M2.5 12C5 7.5 8.5 5.5 12 5.5s7 2 9.5 6.5C19 16.5 15.5 18.5 12 18.5S5 16.5 2.5 12zM12 9a3 3 0 100 6 3 3 0 000-6z",
  hand: "M8 14V6.5a1.5 1.5 0 013 0V11 4.5a1.5 1.5 0 013 0V11 6a1.5 1.5 0 013 0v5.5-2a1.5 1.5 0 013 0V15c0 3.5-2.5 6-6 6h-1c-2 0-3.5-.8-4.7-2.3l-3.8-4.8a1.5 1.5 0 012.3-2L8 14",
  ear: "M6.5 9a6 6 0 0112 0c0 3-2 4-3 5.5S14.5 21 10.5 21A3.5 3.5 0 017 17.5M10 9a2.5 2.5 0 015 0M10 11.5c2 .5 2 3 0 3.5",
  scent: "M6 20c-3-5 3-9 0-15M12 20c-3-5 3-9 0-15M18 20c-3-5 3-9 0-15",
  drop: "M12 3.5c3.5 4.2 6 7.5 6 11a6 6 0 01-12 0c0-3.5 2.5-6.8 6-11z",
  hourglass: "M6 3.5h12M6 20.5h12M7.5 3.5c0 6 9 11 9 17M16.5 3.5c0 6-9 11-9 17",
  wind: "M3 9h10a2.5 2.5 0 10-2.5-2.5M3 13h15a2.7 2.7 0 11-2.7 2.7M3 17h7",
  loop: "M5 13V8a3 3 0 013-3h6M11.5 2.5L14 5l-2.5 2.5M19 11v5a3 3 0 01-3 3h-6M12.5 21.5L10 19l2.5-2.5M19 6.5v.1M5 17.5v.1",
  wave: "M3 18l4-11h5c3 0 4 11 9 11",
  person: "M12 3a2.2 2.2 0 100 4.4A2.2 2.2 0 0012 3zM5 11.5l7-1.5 7 1.5M12 10v5l-3.5 6M12 15l3.5 6",
  speech: "M6.5 4.5h11a3 3 0 013 3v6a3 3 0 01-3 3H11l-4.5 4v-4a3 3 0 01-3-3v-6a3 3 0 013-3z",
};

export function Icon({ name, tone = "ink", size = 24, strokeWidth = 2 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={PATHS[name]}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
