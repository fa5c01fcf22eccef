import { Section } from "@/components/base/Card";
import { ArticleRow } from "@/components/records/ArticleRow";
import { Screen } from "@/components/screen/Screen";
import { articlesOfKind } from "@/entities/article";

const SECTIONS = { tip: "Quick tips", deep: "Deep dives" };

export const Learn = () => (
  <Screen title="Learn">
    {Object.entries(SECTIONS).map(([kind, title]) => (
      <Section key={kind} title={title}>
        {articlesOfKind(kind).map((article) => (
          <ArticleRow key={article.id} testID="article-row" article={article} />
        ))}
      </Section>
    ))}
  </Screen>
);
