import { cp, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/cli.ts'],
  outdir: 'dist',
  bundle: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // The domain workspace is TypeScript source, so it is the only bundled dependency.
  external: Object.keys(dependencies).filter((name) => name !== '@putlog/domain'),
});
await cp('src/database/migrations', 'dist/migrations', { recursive: true });
