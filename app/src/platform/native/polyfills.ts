// Each phone entry point imports this file first.
import 'react-native-get-random-values';
// Captures Hermes's own Intl.DateTimeFormat, so it must precede the replacement.
import './nativeDeviceClock';
// @date-fns/tz needs `timeZoneName: 'longOffset'`, which Hermes does not format reliably.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
