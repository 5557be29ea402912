/** Returns the link in the latest password reset email. */
export async function getPasswordResetUrl(server) {
  const emails = await server.getSentEmails();
  return emails.flatMap(({ text }) => /\S+\/reset-password\/\S+/.exec(text) ?? []).at(-1);
}
