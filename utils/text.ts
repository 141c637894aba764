export type TextValues = Readonly<Record<string, string | number>>;

const COUNT_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];

/** Upper-cases the first letter as chemists do: after a prefix (tert-Butoxide), and never in mCPBA or α-hydrogen. */
export function capitalize(text: string): string {
  return text.replace(
    /^(tert-|[a-z]-)?([a-z])(?![A-Z])/,
    (_match, prefix: string | undefined, initial: string) => (prefix ?? '') + initial.toUpperCase(),
  );
}

/** Replaces each `{name}` with `values.name`. `{Name}` inserts the same value, capitalized. */
export function fillText(template: string, values: TextValues = {}): string {
  return template.replace(/\{(\w)(\w*)\}/g, (_match, initial: string, rest: string) => {
    const name = initial.toLowerCase() + rest;
    const value = values[name];
    if (value === undefined) throw new Error(`values.${name} is missing for template "${template}"`);
    return initial === initial.toLowerCase() ? String(value) : capitalize(String(value));
  });
}

export function spellCount(count: number): string {
  return COUNT_WORDS[count] ?? String(count);
}

export function addIndefiniteArticle(nounPhrase: string): string {
  return `${/^([aeiouα8]|1[18]\b)/i.test(nounPhrase) ? 'an' : 'a'} ${nounPhrase}`;
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Returns an empty string for 1, as chemical formulas do. */
export function formatSubscript(count: number): string {
  return count === 1 ? '' : String(count).replace(/\d/g, (digit) => '₀₁₂₃₄₅₆₇₈₉'[Number(digit)]);
}
