import { useNavigation } from "@react-navigation/native";
import { CardLink, IconTile } from "@/components/base/Card";
import { Hint, Text } from "@/components/base/Text";
import { formatDuration } from "@/entities/time/duration";
import { Routes } from "@/routes";

export const readTimeOf = (article) => `${formatDuration(article.readMinutes * 60)} read`;

export function ArticleRow({ article, testID }) {
  const navigation = useNavigation();
  return (
    <CardLink
      testID={testID}
      aria-label={`${article.title}, ${readTimeOf(article)}`}
      leading={<IconTile name={article.kind === "tip" ? "leaf" : "book"} />}
      onPress={() => navigation.navigate(Routes.article, { id: article.id })}
    >
      <Text isStrong>{article.title}</Text>
      <Hint>{readTimeOf(article)}</Hint>
    </CardLink>
  );
}
