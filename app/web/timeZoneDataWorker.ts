// The first formatter loads the locale and time zone data, which all threads of the page share.
new Intl.DateTimeFormat('en-US', { timeZoneName: 'longOffset' }).format();
self.close();
