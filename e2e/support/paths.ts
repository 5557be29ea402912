import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const WEB_DIRECTORY = path.resolve(
  REPOSITORY_DIRECTORY,
  process.env.WEB_DIRECTORY ?? 'app/dist',
);
