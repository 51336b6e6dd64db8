import path from 'node:path';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, transformWithOxc} from 'vite';
import aliases from '../../aliases.js';
import settings from '../settings.js';

const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];

const isProjectSource = id =>
  id.endsWith('.js') && !id.includes('/node_modules/') && !id.startsWith('\0');

/** React Native projects write JSX in `.js` files. */
const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (code, id) =>
    isProjectSource(id) ? transformWithOxc(code, id, {lang: 'jsx'}) : null,
};

const workletsPlugin = {
  name: 'worklets',
  transform: (code, id) =>
    isProjectSource(id) &&
    /react-native-(reanimated|gesture-handler|worklets)|["']worklet["']/.test(
      code,
    )
      ? transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          plugins: ['react-native-worklets/plugin'],
        })
      : null,
};

export default defineConfig(({command}) => ({
  root: import.meta.dirname,
  cacheDir: path.join(settings.ROOT_DIRECTORY, '.dev', 'vite'),
  clearScreen: false,
  plugins: [jsxPlugin, react(), workletsPlugin],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(command === 'serve'),
    'import.meta.env.API_URL': JSON.stringify(settings.API_URL),
  },
  resolve: {
    alias: {...aliases, 'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      resolve: {extensions: EXTENSIONS},
    },
  },
  build: {
    outDir: path.join(settings.ROOT_DIRECTORY, '.dev', 'preview'),
    emptyOutDir: true,
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
  server: {
    host: '127.0.0.1',
    port: settings.PREVIEW_PORT,
    strictPort: true,
    watch: {
      ignored: ['server', '.dev'].map(name =>
        path.join(settings.ROOT_DIRECTORY, name, '**'),
      ),
    },
  },
  preview: {port: settings.PREVIEW_PORT},
}));
