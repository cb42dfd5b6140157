import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** Does for gesture and animation callbacks what the worklets plugin does under Metro. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: { code: 'react-native-reanimated' },
    async handler(source, filename) {
      const candidates = filename.includes('node_modules')
        ? /ReanimatedSwipeable\/.*\.js$/
        : /\.tsx?$/;
      if (!candidates.test(filename)) {
        return null;
      }
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result!.code!, map: result!.map };
    },
  },
};

// `.web` picks the libraries' own browser files. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../build/vite',
  logLevel: 'warn',
  plugins: [react(), worklets],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    extensions: ['.tsx'],
    rolldownOptions: { plugins: [worklets], resolve: { extensions } },
  },
  build: {
    emptyOutDir: true,
    minify: mode === 'production',
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
}));
