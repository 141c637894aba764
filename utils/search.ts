import { sortBy } from './collections';

/** Folds case, accents, subscripts and punctuation, so that "H₂/Pd-C" becomes the words h2, pd and c. */
function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s\-–—−/,.;:()+=≡·°'’]+/)
    .filter(Boolean);
}

interface IndexedItem<Item> {
  item: Item;
  /** Each search term with its separators removed, most important first. */
  compactTerms: string[];
  words: string[];
}

/** Lower is a better match; undefined is no match. */
function getMatchRank<Item>(
  { compactTerms, words }: IndexedItem<Item>,
  queryWords: readonly string[],
): number | undefined {
  const compactQuery = queryWords.join('');
  if (compactTerms[0] === compactQuery) return 0;
  if (compactTerms.includes(compactQuery)) return 1;
  if (words.includes(compactQuery)) return 2;
  if (compactTerms.some((term) => term.startsWith(compactQuery))) return 3;
  if (queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)))) return 4;
  if (queryWords.every((queryWord) => compactTerms.some((term) => term.includes(queryWord)))) return 5;
  return undefined;
}

/** Returns a function that finds `items` by their terms, best match first. An empty query returns every item. */
export function createSearch<Item>(
  items: readonly Item[],
  getTerms: (item: Item) => readonly string[],
): (query: string) => Item[] {
  let index: IndexedItem<Item>[] | undefined;
  return (query) => {
    const queryWords = splitWords(query);
    if (queryWords.length === 0) return [...items];
    index ??= items.map((item) => {
      const wordLists = getTerms(item).map(splitWords);
      return { item, compactTerms: wordLists.map((words) => words.join('')), words: wordLists.flat() };
    });
    const matches = index.flatMap((indexed) => {
      const rank = getMatchRank(indexed, queryWords);
      return rank === undefined ? [] : [{ item: indexed.item, rank }];
    });
    return sortBy(matches, ({ rank }) => rank).map(({ item }) => item);
  };
}
