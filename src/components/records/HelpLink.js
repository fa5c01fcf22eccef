import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/base/Button";
import { hasHarmfulReaction } from "@/entities/episode/tag";
import { Routes } from "@/routes";
import { useTags } from "@/stores/tags";

// Shows only beside a reaction that did harm.
export function HelpLink({ reactionIds }) {
  const navigation = useNavigation();
  if (!hasHarmfulReaction(reactionIds, useTags("reactions"))) return null;
  return (
    <Button
      testID="seek-help"
      label="When to seek professional help"
      icon="book"
      variant="text"
      isSmall
      className="-ml-3 self-start"
      onPress={() => navigation.navigate(Routes.article, { id: "seek-help" })}
    />
  );
}
