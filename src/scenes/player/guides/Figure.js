import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";

// Each view is drawn on a grid of 100 as its left half, and mirrored. `part` names a group in techniques.json.
const BODY = {
  shapes: [
    {
      part: "legs",
      d: "M50.4 55H40.4C38.8 62 39.8 70 41 76L42 91Q38.5 94 40 95.5H47Q48 95 47.7 92L48.8 76L49.5 62H50.4Z",
    },
    { d: "M29.7 45L27.3 57.5H31.3L35.7 46Z" },
    { d: "M50.4 31H38.5L40.6 46H50.4Z" },
    { part: "stomach", d: "M50.4 43H40.2Q41.3 49 40.2 56.5Q45 58 50.4 58Z" },
    { part: "arms", d: "M32.4 32L29.5 45.6Q32 48.5 35.6 46.6L39.5 33Z" },
    { part: "shoulders", d: "M50.4 20H47V24Q46.5 26 38 27.3Q33 28.3 32.2 33.4Q41 35.5 50.4 33.4Z" },
    { part: "hands", d: "M27.3 56.5C24 60 24.5 66 27.8 66S32.6 61 31.5 57Z" },
    { d: "M50.4 5C45 5 42.6 8.5 42.6 13S45.5 22.5 50.4 22.5Z" },
  ],
  lines: { width: 0.7, d: "M45.4 13.8Q46.8 15.2 48.2 13.8M48.4 18.2H50" },
};

const FACE = {
  shapes: [
    { d: "M50.4 70H39V82Q38 88 24 91Q36 97 50.4 97Z" },
    { d: "M24 43C17 40 18 56 25 57Z" },
    { d: "M50.4 8C32 8 23 20 23 38V47C23 68 36 81 50.4 81Z" },
    { part: "forehead", d: "M50.4 13C37 13 29 20 27.6 32Q38 28 50.4 31Z", isPatch: true },
    { part: "eyes", d: "M50.4 39.5H23V47Q23 50.5 23.4 53H50.4Z", isPatch: true },
    { part: "jaw", d: "M24 56C27.5 71 38 81 50.4 81V73C40 73 31 67 24 56Z", isPatch: true },
  ],
  lines: {
    width: 1.6,
    d: "M32 45Q37.5 50 43 45M31 36Q37 33.5 43.5 35.5M47 57Q48.5 58.5 50 58.5M43.5 65.5Q46.5 66.5 50 66.5",
  },
};

const Mirrored = (props) => (
  <>
    <Path {...props} />
    <Path {...props} transform="translate(100 0) scale(-1 1)" />
  </>
);

// A figure with one muscle group picked out. It comes in close for the groups of the face.
export function Figure({ size, part, tone }) {
  const { colors } = useTheme();
  const isPicked = (shape) => part !== undefined && shape.part === part;
  const { shapes, lines } = FACE.shapes.some(isPicked) ? FACE : BODY;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {shapes
        .filter((shape) => !shape.isPatch || isPicked(shape))
        .map((shape) => (
          <Mirrored key={shape.d} d={shape.d} fill={colors[isPicked(shape) ? tone : "figure"]} />
        ))}
      <Mirrored d={lines.d} fill="none" stroke={colors.page} strokeWidth={lines.width} strokeLinecap="round" />
    </Svg>
  );
}
