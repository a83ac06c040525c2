import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const resolvePath = (relativePath: string) =>
  fileURLToPath(new URL(relativePath, import.meta.url));

// Libraries keep their browser code in .web files, and some ship JSX in .js files.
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
const moduleTypes = { '.js': 'jsx' } as const;

/** Turns Metro's `require('image.png')` into an import of the image's URL. */
const imageRequirePlugin: Plugin = {
  name: 'image-require',
  transform(code) {
    const imports: string[] = [];
    const replaced = code.replace(
      /require\((['"][^'"]+\.png['"])\)/g,
      (_, path: string) => {
        imports.push(`import image${imports.length} from ${path};`);
        return `image${imports.length - 1}`;
      },
    );
    return imports.length > 0 && /^(import|export) /m.test(code)
      ? { code: imports.join('') + replaced, map: null }
      : null;
  },
};

/** Runs the Babel plugin that Reanimated needs on the app's own files. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, id) {
    if (
      !id.startsWith(resolvePath('../../src/')) ||
      !/react-native-(reanimated|gesture-handler)/.test(code)
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code ? { code: result.code, map: null } : null;
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  return {
    root: resolvePath('.'),
    clearScreen: false,
    define,
    plugins: [imageRequirePlugin, workletsPlugin],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    server: { host: '127.0.0.1', port: 5173 },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
        plugins: [imageRequirePlugin],
      },
    },
    build: {
      outDir: resolvePath('../../build/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: {
        moduleTypes,
        input: [resolvePath('index.html'), resolvePath('phone.html')],
      },
    },
  };
});
