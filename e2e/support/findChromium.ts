import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) =>
        PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Add it to PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
