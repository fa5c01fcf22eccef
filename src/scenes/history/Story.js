import { View } from "react-native";
import { Card } from "@/components/base/Card";
import { Heading, Hint, Text } from "@/components/base/Text";
import { HelpLink } from "@/components/records/HelpLink";
import { IntensityChip } from "@/components/records/IntensityChip";
import { NoteText } from "@/components/records/NoteText";
import { TIMINGS } from "@/entities/episode/episode";
import { outOfTen, wordFor } from "@/entities/episode/intensity";
import { chosenTags, usesIn } from "@/entities/episode/tag";
import { describeCourse } from "@/entities/exercise/session";
import { useTimeWords } from "@/stores/device";
import { useAllTags } from "@/stores/tags";

function Details({ episode }) {
  const tags = useAllTags();
  const uses = usesIn(episode, tags);
  const lists = Object.entries({
    "What set it off": chosenTags(episode, tags, "triggers"),
    "Early signs": chosenTags(episode, tags, "signs"),
    "How you reacted": chosenTags(episode, tags, "reactions"),
    Tried: uses.filter(({ use }) => use === "used"),
    Helped: uses.filter(({ use }) => use === "helped"),
  }).filter(([, items]) => items.length > 0);
  if (lists.length === 0) return null;
  return (
    <Card>
      {lists.map(([label, items]) => (
        <View key={label} accessible>
          <Hint>{label}</Hint>
          <Text>{items.map(({ name }) => name).join(", ")}</Text>
        </View>
      ))}
      <HelpLink reactionIds={episode.reactionIds} />
    </Card>
  );
}

// When it was, how angry and how it ended, the note, and then the rest.
export function Story({ episode }) {
  const { moment, intensity, timing, notes } = episode;
  const course = describeCourse(episode);
  return (
    <View className="gap-3">
      <Card>
        <View>
          <Heading>{useTimeWords().nameMoment(moment)}</Heading>
          <Hint>{TIMINGS[timing].told}</Hint>
        </View>
        <View accessible className="flex-row items-center gap-3">
          <IntensityChip level={intensity} />
          <View className="flex-1">
            <Text isStrong>{`${wordFor(intensity)}, ${outOfTen(intensity)} at the worst`}</Text>
            {course && <Text tone="muted">{course}</Text>}
          </View>
        </View>
        {notes !== "" && (
          <View className="border-t border-line pt-3">
            <NoteText>{notes}</NoteText>
          </View>
        )}
      </Card>
      <Details episode={episode} />
    </View>
  );
}
