import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { Plugin } from 'vite';

const COMPRESSIBLE_FILE_PATTERN = /\.(css|js|ttf|wasm)$/;
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 10 } };
const compressBrotli = promisify(zlib.brotliCompress);
const compressGzip = promisify(zlib.gzip);

/** Writes the `.br` and `.gz` files that the server sends in place of each asset. */
export function precompressAssets(): Plugin {
  return {
    name: 'precompress-assets',
    async writeBundle({ dir: outputDirectory = '' }, bundle) {
      const fileNames = Object.keys(bundle).filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name));
      await Promise.all(
        fileNames.map(async (fileName) => {
          const filePath = path.join(outputDirectory, fileName);
          const content = await readFile(filePath);
          await writeFile(`${filePath}.br`, await compressBrotli(content, BROTLI_OPTIONS));
          await writeFile(`${filePath}.gz`, await compressGzip(content));
        }),
      );
    },
  };
}
