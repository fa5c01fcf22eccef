export const PLAN_LIMIT = { subject: "Your plan is", most: 1000 };

const SUGGESTION_COUNT = 3;

// The commonest early signs and what has helped most, from Insights' ranked lists. Each has a `line` for the plan.
export const suggestionsFrom = ({ signs, helpfulness }) => ({
  signs: signs.slice(0, SUGGESTION_COUNT).map((sign) => ({ ...sign, line: `My early sign: ${sign.name}` })),
  helps: helpfulness
    .filter(({ helped }) => helped > 0)
    .slice(0, SUGGESTION_COUNT)
    .map((technique) => ({ ...technique, line: `What helps me: ${technique.name}` })),
});

export const hasLine = (text, line) => text.split(/\r?\n/).some((other) => other.trim() === line);

export const withLine = (text, line) =>
  hasLine(text, line) ? text : [text.trimEnd(), line].filter(Boolean).join("\n");
