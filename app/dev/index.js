// The entry point of debug builds. Metro serves entry points only from within app/.
import '../../dev/phone/main';
