import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { createTemporaryDatabase } from './temporaryDatabase';

export const SERVER_BUILD_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

/** Returns the required settings for an empty database and photo directory. */
export async function createServerEnvironment() {
  const database = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'putlog-photos-'));
  return {
    variables: {
      DATABASE_URL: database.url,
      JWT_SECRET: randomBytes(32).toString('hex'),
      PUBLIC_URL: 'http://localhost',
      PHOTO_DIRECTORY: photoDirectory,
    },
    remove: () => Promise.all([database.drop(), rm(photoDirectory, { recursive: true })]),
  };
}

/** Runs the production build until it listens. Rejects with its standard error if it exits first. */
export async function startServerProcess(variables: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['main.js'], {
    cwd: SERVER_BUILD_DIRECTORY,
    env: { HOME: process.env.HOME, PGPASSWORD: process.env.PGPASSWORD, PORT: '0', ...variables },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const standardError = text(child.stderr);
  const logLines: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const match = /Server listening at ([^"]+)/.exec(line);
      if (match?.[1]) resolve(match[1]);
    });
    exitCode.then(async (code) => {
      reject(new Error(`server exited with code ${code}: ${await standardError}`));
    }, reject);
  });

  return {
    url,
    pid: child.pid,
    logLines,
    /** Resolves with the exit code. */
    stop: (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return exitCode;
    },
  };
}
