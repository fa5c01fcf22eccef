import { View } from "react-native";
import { Icon } from "@/components/base/Icon";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { cycleUse } from "@/entities/episode/draft";
import { useForm, useFormValue } from "./useField";

const LOOKS = {
  "not used": { frame: "border border-outline bg-card px-[11px] py-[3px]" },
  used: { frame: "border-2 border-action bg-tint px-[10px] py-0.5", word: "Used", icon: "check", wordTone: "action" },
  helped: {
    frame: "border-2 border-action bg-action px-[10px] py-0.5",
    word: "Helped",
    icon: "leaf",
    nameTone: "onAction",
    wordTone: "onAction",
  },
};

// The line for the word is always there, so that a tap moves no other chip. Without a word, the name drops to the middle.
const CENTRED = { top: 10 };

// A technique or a strategy, by `field`. A tap moves it on: not used, used, helped.
export function UseChip({ field, id, name }) {
  const { change } = useForm();
  const use = useFormValue((form) => form.draft[field][id] ?? "not used");
  const { frame, word, icon, nameTone, wordTone } = LOOKS[use];
  return (
    <Touchable
      testID={`use-${id}`}
      aria-label={`${name}, ${use}`}
      className={`grow justify-center rounded-control ${frame}`}
      onPress={() => change((draft) => ({ [field]: cycleUse(draft[field], id) }))}
    >
      <Text size="compact" tone={nameTone} style={!word && CENTRED}>
        {name}
      </Text>
      <View className="flex-row items-center gap-1">
        {icon && <Icon name={icon} tone={wordTone} size={14} strokeWidth={2.5} />}
        <Text size="caption" tone={wordTone} isStrong>
          {word ?? " "}
        </Text>
      </View>
    </Touchable>
  );
}
