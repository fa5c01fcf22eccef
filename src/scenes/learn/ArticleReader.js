import { Fragment } from "react";
import { View } from "react-native";
import Markdown from "react-native-markdown-display";
import { Button } from "@/components/base/Button";
import { Plant } from "@/components/base/Plant";
import { Heading, Hint, Text } from "@/components/base/Text";
import { readTimeOf } from "@/components/records/ArticleRow";
import { Screen } from "@/components/screen/Screen";
import { findArticle } from "@/entities/article";
import { findTechnique } from "@/entities/exercise/technique";
import { useStartExercise } from "@/hooks/useStartExercise";
import { Routes } from "@/routes";

const block = (className) =>
  function Block(node, children) {
    return (
      <View key={node.key} className={className}>
        {children}
      </View>
    );
  };

// The app's own text components, so that articles follow the theme and the text size, and headings have a role.
const RULES = {
  body: block("gap-4"),
  bullet_list: block("gap-2"),
  heading2: (node, children) => (
    <Heading key={node.key} className="pt-2">
      {children}
    </Heading>
  ),
  paragraph: (node, children) => <Text key={node.key}>{children}</Text>,
  list_item: (node, children) => (
    <View key={node.key} className="flex-row gap-2">
      <Text aria-hidden>•</Text>
      <Text className="flex-1">{children}</Text>
    </View>
  ),
  strong: (node, children) => (
    <Text key={node.key} isStrong>
      {children}
    </Text>
  ),
  textgroup: (node, children) => <Fragment key={node.key}>{children}</Fragment>,
  text: (node) => node.content,
};

export function ArticleReader({ navigation, route }) {
  const article = findArticle(route.params.id);
  const technique = findTechnique(article.techniqueId);
  const start = useStartExercise();
  return (
    <Screen testID="article" title={article.kind === "tip" ? "Quick tip" : "Deep dive"} hasBack>
      <View className="gap-1">
        <Plant name={article.plant} />
        <Heading size="title" className="pt-2 text-center">
          {article.title}
        </Heading>
        <Hint className="text-center">{`${readTimeOf(article)}\nGeneral information, not reviewed by a clinician`}</Hint>
      </View>
      <Markdown rules={RULES}>{article.body}</Markdown>
      {article.leadsToPlan && (
        <Button
          testID="write-plan"
          label="Write my plan"
          icon="pencil"
          variant="outline"
          isLarge
          className="-mb-3"
          onPress={() => navigation.navigate(Routes.plan)}
        />
      )}
      {technique && (
        <Button
          testID="start-exercise"
          label={article.tryLabel}
          icon={technique.icon}
          isLarge
          onPress={() => start(technique.id)}
        />
      )}
      {article.footnote && (
        <View className="gap-1 border-t border-line pt-4">
          <Heading size="compact" tone="muted">
            What the research says
          </Heading>
          <Text size="compact" tone="muted">
            {article.footnote}
          </Text>
        </View>
      )}
    </Screen>
  );
}
