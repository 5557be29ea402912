import type { FastifyBaseLogger } from 'fastify';
import type { CheckoutGateway } from './adapters/checkoutGateway';
import type { Clock } from './adapters/clock';
import type { Mailer } from './adapters/mailer';
import type { PhotoStorage } from './adapters/photoStorage';
import type { Database } from './database/connection';

export interface ServerSettings {
  /** The origin that users open, without a trailing slash. */
  publicUrl: string;
  jwtSecret: string;
  supportEmail: string | null;
  /** Null refuses every billing webhook. */
  billingWebhookSecret: string | null;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is accepted. */
  trustedProxies?: string[];
  /** The web build to serve. Without it the server answers only under /api. */
  webDirectory?: string | null;
}

export interface ServerDependencies {
  database: Database;
  clock: Clock;
  photoStorage: PhotoStorage;
  /** Null when email is not configured. */
  mailer: Mailer | null;
  /** Null when billing is not configured. */
  checkoutGateway: CheckoutGateway | null;
  logger: FastifyBaseLogger;
  settings: ServerSettings;
}
