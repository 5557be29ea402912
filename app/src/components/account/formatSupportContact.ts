export function formatSupportContact(supportEmail: string | null): string {
  return supportEmail ?? 'whoever runs Putlog for your company';
}
