export const MAX_NAME_LENGTH = 60;

/** Trims the name, and replaces each run of white space or control characters with one space. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function getNameLength(text: string): number {
  return Array.from(normalizeName(text)).length;
}

/** Returns the message for a name that cannot be saved. */
export function findNameError(text: string): string | undefined {
  const nameLength = getNameLength(text);
  if (nameLength === 0) return 'Enter a name.';
  return nameLength > MAX_NAME_LENGTH ? `Use at most ${MAX_NAME_LENGTH} characters.` : undefined;
}

/** Shortens a generated name to the limit. */
export function truncateName(text: string): string {
  const characters = Array.from(normalizeName(text));
  return characters.length > MAX_NAME_LENGTH
    ? `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…`
    : characters.join('');
}
