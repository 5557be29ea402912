import { mergeConfig, type UserConfig } from 'vite';
import { reactNativeWebConfig } from '../../app/web/reactNativeWebConfig.mjs';

export default mergeConfig(reactNativeWebConfig, {
  publicDir: '../../app/web/public',
  server: { warmup: { clientFiles: ['./main.ts'] } },
} satisfies UserConfig);
