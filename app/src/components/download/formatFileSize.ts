const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function formatFileSize(byteCount: number): string {
  return byteCount < 1000 * KILOBYTE
    ? `${Math.ceil(byteCount / KILOBYTE)} KB`
    : `${(byteCount / MEGABYTE).toFixed(1)} MB`;
}
