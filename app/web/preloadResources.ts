/** Loads what the first render needs from the browser, while the app's scripts are compiled. */
export function preloadResources(): void {
  for (const family of ['Inter Variable', 'Ionicons'])
    document.fonts.load(`1em '${family}'`).catch(() => undefined);
  // The first formatter loads the locale and time zone data.
  new Intl.DateTimeFormat('en-US', { timeZoneName: 'longOffset' }).format();
}
