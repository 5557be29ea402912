/** Joins the lines of `address` with commas. */
export function formatAddressLine(address: string): string {
  return address.replace(/[\s,]*\n[\s,]*/g, ', ');
}
