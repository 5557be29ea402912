export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** Returns, for example, "1 scaffold" or "1,200 scaffolds". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
