// Fails when a release bundle written by app/scripts/bundleNative.mjs holds anything from dev/.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DEMO_CREDENTIALS } from '../demo/logins';

const rootDirectory = path.resolve(import.meta.dirname, '../..');
const devDirectories = ['dev/', 'app/dev/'].map((directory) => path.join(rootDirectory, directory));

for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(rootDirectory, 'app', platform, 'dist/index.bundle');
  const bundle = readFileSync(bundlePath, 'utf8');
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const entryPath = path.join(rootDirectory, 'app/index.js');
  if (!sources.includes(entryPath)) throw new Error(`${bundlePath}.map must list ${entryPath}`);

  const violations = [
    ...sources.filter((source) => devDirectories.some((directory) => source.startsWith(directory))),
    ...DEMO_CREDENTIALS.filter((credential) => bundle.includes(credential)),
  ];
  if (violations.length > 0) {
    throw new Error(
      `The ${platform} bundle must hold nothing from dev/, found:\n${violations.join('\n')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, and no demo login`);
}
