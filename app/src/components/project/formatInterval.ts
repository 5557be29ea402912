/** Returns the words after "every": "day" or "7 days". */
export function formatInterval(intervalDays: number): string {
  return intervalDays === 1 ? 'day' : `${intervalDays} days`;
}
