import type { Plugin } from 'vite';

/** Makes the page request the dynamically imported `chunkName`, and its imports, as it is parsed. */
export function preloadChunk(chunkName: string): Plugin {
  return {
    name: 'preload-chunk',
    transformIndexHtml: (_html, { bundle = {} }) =>
      Object.values(bundle)
        .flatMap((output) =>
          output.type === 'chunk' && output.name === chunkName
            ? [output.fileName, ...output.imports]
            : [],
        )
        .map((fileName) => ({
          tag: 'link',
          attrs: { rel: 'modulepreload', href: `/${fileName}` },
          injectTo: 'head',
        })),
  };
}
