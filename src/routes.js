export const Routes = {
  shell: "Shell",
  home: "Home",
  history: "History",
  insights: "Insights",
  learn: "Learn",
  sos: "Sos",
  player: "Player",
  done: "Done",
  editor: "Editor",
  episode: "Episode",
  article: "Article",
  settings: "Settings",
};
