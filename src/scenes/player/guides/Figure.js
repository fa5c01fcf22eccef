import Svg, { G, Path } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";
import { viewOf } from "./figureViews";

const HALVES = ["", "translate(100 0) scale(-1 1)"];

// In points, like the lines of the plants. A small drawing gets finer ones.
const LINE_WIDTH = 1.7;

// A line drawing of a person, with one muscle group picked out.
export function Figure({ size, part, isTense }) {
  const { colors } = useTheme();
  const isPicked = (shape) => part !== undefined && shape.part === part;
  const fillOf = (shape) => (isPicked(shape) ? colors[isTense ? "figureTense" : "figure"] : colors.card);
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <G strokeLinecap="round" strokeLinejoin="round">
        {viewOf(part, isTense)
          .filter((shape) => !shape.isPatch || isPicked(shape))
          .flatMap(({ place: [x, y, degrees, scale] = [0, 0, 0, 1], ...shape }) =>
            HALVES.map((half) => (
              <Path
                key={half + shape.d}
                d={shape.d}
                // The halves overlap a little, or the ground would show between them.
                transform={`${half} translate(${x + 0.2} ${y}) rotate(${degrees}) scale(${scale})`.trim()}
                fill={shape.isLine ? "none" : fillOf(shape)}
                stroke={shape.isPatch ? "none" : colors.action}
                strokeWidth={(100 * LINE_WIDTH) / Math.max(size, 200) / scale}
              />
            )),
          )}
      </G>
    </Svg>
  );
}
