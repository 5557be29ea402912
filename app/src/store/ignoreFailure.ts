/** The rejection handler of best-effort work, such as a cache write, whose failure loses no data. */
export function ignoreFailure(): undefined {
  return undefined;
}
