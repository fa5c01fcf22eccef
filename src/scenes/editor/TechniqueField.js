import { Section } from "@/components/Card";
import { Chip, ChipRow } from "@/components/Chip";
import { LinkedSession } from "@/components/LinkedSession";
import { cycleUse } from "@/entities/draft";
import { techniques } from "@/entities/technique";
import { useCellStyle } from "@/hooks/useCellStyle";
import { useField } from "./useField";

const APPEARANCES = {
  unused: { caption: "not used", look: "off" },
  used: { caption: "used", look: "on" },
  helped: { caption: "helped", look: "filled", mark: "leaf" },
};

export function TechniqueField() {
  const [uses, setUses] = useField("techniques");
  const [session] = useField("session");
  const cell = useCellStyle(136);
  return (
    <Section title="Techniques" hint="Tap once if you used it, and again if it helped.">
      {session && <LinkedSession session={session} />}
      <ChipRow>
        {techniques.map((technique) => (
          <Chip
            key={technique.id}
            testID={`use-${technique.id}`}
            label={technique.name}
            {...APPEARANCES[uses[technique.id] ?? "unused"]}
            style={cell}
            onPress={() => setUses((present) => cycleUse(present, technique.id))}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
