import { View } from "react-native";
import { Card } from "@/components/base/Card";
import { FixedText } from "@/components/base/Text";
import { DAY_PARTS } from "@/entities/insights/insights";
import { countOf } from "@/entities/text/text";

const WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];

function describeDay(name, counts) {
  const parts = counts.flatMap((count, part) =>
    count > 0 ? `${DAY_PARTS[part].toLowerCase()}, ${countOf(count, "episode")}` : [],
  );
  return `${name}: ${parts.join("; ") || "none"}`;
}

function Cell({ count, most }) {
  const isBusy = count > most * 0.66;
  return (
    <View
      className={`h-8 flex-1 items-center justify-center rounded-mark ${(isBusy && "bg-action") || (count > 0 ? "bg-tint" : "bg-page")}`}
    >
      <FixedText fontSize={15} tone={isBusy ? "onAction" : "ink"}>
        {count > 0 ? count : ""}
      </FixedText>
    </View>
  );
}

export function When({ grid }) {
  const most = Math.max(...grid.flat());
  return (
    <Card testID="when" title="When" hint="By the clock where you were. Each part is six hours, from midnight.">
      <View className="gap-1">
        <View aria-hidden className="flex-row gap-0.5 pl-8">
          {DAY_PARTS.map((name) => (
            <FixedText key={name} fontSize={12} tone="muted" isStrong={false} className="flex-1 text-center">
              {name}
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
