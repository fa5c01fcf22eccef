import articles from "@/content/articles.json";

export const articlesOfKind = (kind) => articles.filter((article) => article.kind === kind);

export const findArticle = (id) => articles.find((article) => article.id === id);

export function randomTip() {
  const tips = articlesOfKind("tip");
  return tips[Math.floor(Math.random() * tips.length)];
}
