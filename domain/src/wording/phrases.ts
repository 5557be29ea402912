/** Joins the non-empty `phrases` with a middle dot, as captions and list rows show them. */
export function joinPhrases(phrases: readonly (string | false | null | undefined)[]): string {
  return phrases.filter(Boolean).join(' · ');
}

export function preventLineBreaks(phrase: string): string {
  return phrase.replace(/ /g, '\u00A0');
}
