import { View } from "react-native";
import { Card } from "@/components/base/Card";
import { Heading, Hint, Text } from "@/components/base/Text";
import { HelpLink } from "@/components/records/HelpLink";
import { IntensityChip } from "@/components/records/IntensityChip";
import { NoteText } from "@/components/records/NoteText";
import { TIMINGS } from "@/entities/episode/episode";
import { outOfTen, wordFor } from "@/entities/episode/intensity";
import { detailsOf } from "@/entities/episode/tag";
import { describeCourse } from "@/entities/exercise/session";
import { useTimeWords } from "@/stores/device";
import { useAllTags } from "@/stores/tags";

function Details({ episode }) {
  const details = detailsOf(episode, useAllTags());
  if (details.length === 0) return null;
  return (
    <Card>
      {details.map(({ label, names }) => (
        <View key={label} accessible>
          <Hint>{label}</Hint>
          <Text>{names}</Text>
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
