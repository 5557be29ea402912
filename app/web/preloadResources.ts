/** Only the Latin subset has this letter. The default, a space, would load every subset. */
const LATIN_SAMPLE_TEXT = 'g';

/** Loads what the first render needs from the browser, while the app's scripts are compiled. */
export function preloadResources(): void {
  for (const family of ['Inter Variable', 'Ionicons'])
    document.fonts.load(`1em '${family}'`, LATIN_SAMPLE_TEXT).catch(() => undefined);
  new Worker(new URL('./timeZoneDataWorker.ts', import.meta.url));
}
