import type { Authority } from "../api/generated/schema";
import { filterByWords } from "../text/filterByWords";
import { foldText, splitSearchWords } from "../text/folding";

const RECENT_MAX_COUNT = 5;
const SUMMARY_TOPIC_COUNT = 3;

interface AuthorityMatches {
  /** Authorities that the user has written to, the latest first. */
  recent: Authority[];
  others: Authority[];
}

export function searchAuthorities(
  authorities: Authority[],
  query: string,
): AuthorityMatches {
  const matches = filterByWords(authorities, query, ({ name, topics }) =>
    [name, ...topics].join("\n"),
  );
  const recent = matches
    .filter(({ lastContactedAt }) => lastContactedAt !== null)
    .sort((first, second) => getContactTime(second) - getContactTime(first))
    .slice(0, RECENT_MAX_COUNT);
  return { recent, others: matches.filter((match) => !recent.includes(match)) };
}

function getContactTime({ lastContactedAt }: Authority): number {
  return lastContactedAt === null ? 0 : Date.parse(lastContactedAt);
}

/** The topics that match `query`, or else the first few. */
export function summarizeTopics({ topics }: Authority, query: string): string {
  const words = splitSearchWords(query);
  const matches = topics.filter((topic) =>
    words.some((word) => foldText(topic).includes(word)),
  );
  return (matches.length > 0 ? matches : topics)
    .slice(0, SUMMARY_TOPIC_COUNT)
    .join(" · ");
}
