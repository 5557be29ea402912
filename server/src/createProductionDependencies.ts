import { systemClock } from './adapters/clock';
import { createFileSystemPhotoStorage } from './adapters/fileSystemPhotoStorage';
import { createHostedCheckoutGateway } from './adapters/hostedCheckoutGateway';
import { createSmtpMailer } from './adapters/smtpMailer';
import type { Config } from './config';
import { connectDatabase } from './database/connection';
import type { ServerDependencies } from './dependencies';
import { createLogger } from './logger';

export function createProductionDependencies(config: Config): ServerDependencies {
  const { SMTP_URL, EMAIL_FROM, CHECKOUT_URL } = config;
  const logger = createLogger(config.LOG_LEVEL);
  return {
    database: connectDatabase(config.DATABASE_URL, (error) =>
      logger.warn({ err: error }, 'database connection lost'),
    ),
    clock: systemClock,
    photoStorage: createFileSystemPhotoStorage(config.PHOTO_DIRECTORY),
    mailer: SMTP_URL && EMAIL_FROM ? createSmtpMailer({ url: SMTP_URL, from: EMAIL_FROM }) : null,
    checkoutGateway: CHECKOUT_URL ? createHostedCheckoutGateway(CHECKOUT_URL) : null,
    logger,
    settings: {
      publicUrl: config.PUBLIC_URL,
      jwtSecret: config.JWT_SECRET,
      supportEmail: config.SUPPORT_EMAIL ?? null,
      billingWebhookSecret: config.BILLING_WEBHOOK_SECRET ?? null,
      trustedProxies: config.TRUSTED_PROXIES,
    },
  };
}
