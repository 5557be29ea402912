import { PASSWORD_RESET_VALIDITY_MINUTES, type ForgotPasswordResponse } from '@putlog/domain';
import { runInTransaction } from '../../database/connection';
import type { ServerDependencies } from '../../dependencies';
import { enqueueEmail } from '../email/enqueueEmail';
import { createPasswordResetUrl } from './createPasswordResetUrl';

export async function requestPasswordReset(
  { database, mailer, settings: { publicUrl, supportEmail } }: ServerDependencies,
  email: string,
): Promise<ForgotPasswordResponse> {
  if (!mailer) return { isEmailEnabled: false, supportEmail };

  await runInTransaction(database, async (transaction) => {
    const url = await createPasswordResetUrl(transaction, { email, publicUrl });
    if (!url) return;
    await enqueueEmail(transaction, email, {
      subject: 'Reset your Putlog password',
      heading: 'Reset your password',
      paragraphs: [
        `Choose a new password for ${email}. The link works once, within ${PASSWORD_RESET_VALIDITY_MINUTES} minutes.`,
      ],
      action: { label: 'Choose a new password', url },
      footer: 'If you did not ask for this, ignore this email. Your password stays the same.',
    });
  });
  return { isEmailEnabled: true, supportEmail };
}
