/** Runs the queued jobs and returns every email that `address` has received, oldest first. */
export async function getReceivedEmails(server, address) {
  await server.runQueuedJobs();
  return server.mailer.sentEmails.filter(({ to }) => to === address);
}
