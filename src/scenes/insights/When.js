import { View } from "react-native";
import { Card } from "@/components/base/Card";
import { FixedText } from "@/components/base/Text";
import { DAY_PARTS } from "@/entities/insights/insights";
import { countOf } from "@/entities/text/text";
import { useTimeWords } from "@/stores/device";

const WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];

const HOURS = { 24: ["0–6", "6–12", "12–18", "18–24"], 12: ["12–6 AM", "6 AM–12", "12–6 PM", "6 PM–12"] };

function describeDay(name, counts) {
  const parts = counts.flatMap((count, part) =>
    count > 0 ? `${DAY_PARTS[part].toLowerCase()}, ${countOf(count, "episode")}` : [],
  );
  return `${name}: ${parts.join("; ") || "none"}`;
}

const SHADES = ["bg-page", "bg-tint", "bg-shade", "bg-action"];

// One or two episodes are no pattern, so they stay pale. The darkest shade needs at least five.
function shadeOf(count, most) {
  if (count <= 2) return Math.sign(count);
  if (count >= Math.max(5, most * 0.75)) return 3;
  return count >= most * 0.4 ? 2 : 1;
}

function Cell({ count, most }) {
  const shade = shadeOf(count, most);
  return (
    <View testID={`shade-${shade}`} className={`h-8 flex-1 items-center justify-center rounded-mark ${SHADES[shade]}`}>
      <FixedText fontSize={15} tone={shade === 3 ? "onAction" : "ink"}>
        {count > 0 ? count : ""}
      </FixedText>
    </View>
  );
}

export function When({ grid }) {
  const most = Math.max(...grid.flat());
  const hours = HOURS[useTimeWords().uses24Hours ? 24 : 12];
  return (
    <Card testID="when" title="When it happens" hint="Episodes by day and time">
      <View className="gap-1">
        <View aria-hidden className="flex-row gap-0.5 pl-8">
          {DAY_PARTS.map((name, part) => (
            <FixedText key={name} fontSize={12} tone="muted" isStrong={false} className="flex-1 text-center">
              {`${name}\n${hours[part]}`}
            </FixedText>
          ))}
        </View>
        {WEEKDAYS.map((name, weekday) => (
          <View
            key={name}
            accessible
            role="img"
            aria-label={describeDay(name, grid[weekday])}
            className="flex-row items-center gap-0.5"
          >
            <FixedText fontSize={13} tone="muted" isStrong={false} className="-mr-0.5 w-8">
              {name.slice(0, 3)}
            </FixedText>
            {grid[weekday].map((count, part) => (
              <Cell key={part} count={count} most={most} />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}
