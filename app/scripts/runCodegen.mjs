// Runs React Native's code generator over every native package, as Gradle and CocoaPods do.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

const appDirectory = path.resolve(import.meta.dirname, '..');
const scriptPath = createRequire(import.meta.url).resolve(
  'react-native/scripts/generate-codegen-artifacts.js',
);
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'putlog-codegen-'));

try {
  execFileSync(
    process.execPath,
    [
      scriptPath,
      `--path=${appDirectory}`,
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
      '--forceOutputPath',
    ],
    { cwd: appDirectory, encoding: 'utf8' },
  );
  console.log('Codegen passed for Android and iOS.');
} finally {
  rmSync(outputDirectory, { recursive: true });
}
