const NATURAL_SORT_DIGIT_COUNT = 12;

/** Returns the key under which a reference is unique within its project. */
export function getReferenceKey(reference: string): string {
  return reference.normalize().trim().toLowerCase();
}

/** Folds case, accents and typographic punctuation. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u2010-\u2015]/g, '-')
    .toLowerCase();
}

/** Also drops what a query often omits: apostrophes, and the slash of 1/A but not of 1/2. */
export function normalizeSearchText(text: string): string {
  return foldText(text).replace(/'|(\d)\/(?!\d)/g, '$1');
}

/** Returns a predicate that accepts normalised text containing every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return (normalizedText) => terms.every((term) => normalizedText.includes(term));
}

/**
 * Returns a predicate that accepts normalised text starting with the reference `query`, whatever
 * its separator and leading zeros: `s1` finds S-01.
 */
export function createReferenceMatcher(query: string): (normalizedText: string) => boolean {
  const [, letters, digits] =
    /^([a-z]+)\W*(\d{1,9})$/.exec(normalizeSearchText(query).trim()) ?? [];
  if (letters === undefined) return () => false;
  const pattern = new RegExp(`^${letters}\\W*0*${Number(digits)}(?!\\d)`);
  return (normalizedText) => pattern.test(normalizedText);
}

export function compareCodeUnits(left: string, right: string): number {
  return left < right ? -1 : Number(left !== right);
}

/** Returns a key whose code-unit order puts S-2 before S-10. */
export function getNaturalSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(NATURAL_SORT_DIGIT_COUNT, '0'));
}

export function sortNaturally<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, key: getNaturalSortKey(getText(item)) }))
    .sort((left, right) => compareCodeUnits(left.key, right.key))
    .map(({ item }) => item);
}

/** Shortens `text` to `maxLength` code points, the ellipsis included. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
