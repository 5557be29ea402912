import { userInfo } from 'node:os';
import path from 'node:path';
import * as z from 'zod';

export const LOOPBACK_HOST = '127.0.0.1';
const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const portSchema = z.coerce.number().int().min(1).max(65_535);

const environmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .default('postgresql://localhost:5432/putlog_dev'),
  PGUSER: z.string().optional(),
  API_HOST: z.enum([LOOPBACK_HOST, '0.0.0.0']).default(LOOPBACK_HOST),
  API_PORT: portSchema.default(3000),
  WEB_PORT: portSchema.default(5173),
  DATA_DIRECTORY: z.string().default('dev/.data'),
  WEB_DIRECTORY: z.string().optional(),
});

export interface DevSettings {
  databaseUrl: string;
  /** `0.0.0.0` opens the API, with its demo logins, to a phone on the network. */
  apiHost: string;
  apiPort: number;
  webPort: number;
  publicUrl: string;
  /** Holds the photos, the clock offset and Vite's cache. */
  dataDirectory: string;
  /** A web build for the API server to serve. With null, Vite serves the source. */
  webDirectory: string | null;
}

export function readDevSettings(): DevSettings {
  const { data: environment, error } = environmentSchema.safeParse(process.env);
  if (error) throw new Error(z.prettifyError(error));

  const { API_PORT: apiPort, WEB_PORT: webPort, WEB_DIRECTORY: webDirectory } = environment;
  const databaseUrl = new URL(environment.DATABASE_URL);
  // pg takes its default user from USER, which containers leave unset.
  databaseUrl.username ||= environment.PGUSER ?? userInfo().username;
  return {
    databaseUrl: databaseUrl.href,
    apiHost: environment.API_HOST,
    apiPort,
    webPort,
    publicUrl: `http://localhost:${webDirectory ? apiPort : webPort}`,
    dataDirectory: path.resolve(REPOSITORY_DIRECTORY, environment.DATA_DIRECTORY),
    webDirectory: webDirectory ? path.resolve(REPOSITORY_DIRECTORY, webDirectory) : null,
  };
}
