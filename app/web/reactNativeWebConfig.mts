import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';

/** React Native libraries ship their browser implementations as `.web.js` files. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export const reactNativeWebConfig: UserConfig = {
  plugins: [react()],
  define: { global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
};
