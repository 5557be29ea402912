// Builds each platform's release bundle into <platform>/dist and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const appDirectory = path.resolve(import.meta.dirname, '..');

function resolvePackageFile(packageName, filePath) {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), filePath);
}

function runCommand(executablePath, commandArguments) {
  execFileSync(executablePath, commandArguments, { cwd: appDirectory, stdio: 'inherit' });
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join(appDirectory, platform, 'dist');
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory);

  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(resolvePackageFile('hermes-compiler', `hermesc/${HERMESC_PATHS[process.platform]}`), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(`${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`);
}
