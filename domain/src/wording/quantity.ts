/** Groups thousands without Intl.NumberFormat, whose first use would delay the app's start. */
export function formatNumber(integer: number): string {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns, for example, "1 scaffold" or "1,200 scaffolds". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
