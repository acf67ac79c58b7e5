import { fileURLToPath } from 'node:url'

import { transformAsync } from '@babel/core'
import react from '@vitejs/plugin-react'
import { defineConfig, type Plugin } from 'vite'

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url))

const { PREVIEW_PORT = '5173', PUBLIC_URL = 'http://127.0.0.1:8000', PREVIEW_HMR } = process.env
const sourceDirectory = resolvePath('../../src')

// Libraries ship their browser implementations as .web.* files, and some ship JSX in .js files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json']
const moduleTypes = { '.js': 'jsx' } as const
const define = { __DEV__: 'true', global: 'globalThis' }

const mayContainWorklets = (code: string, path: string) =>
  path.startsWith(sourceDirectory)
    ? /react-native-(reanimated|gesture-handler|worklets)|'worklet'/.test(code)
    : path.includes('/react-native-gesture-handler/')

/** Runs Reanimated's Babel plugin, as Metro does. Without it, animations freeze. */
const compileWorklets = (): Plugin => ({
  name: 'compile-worklets',
  enforce: 'pre',
  async transform(code, path) {
    if (!/\.[jt]sx?$/.test(path) || !mayContainWorklets(code, path)) {
      return null
    }
    const result = await transformAsync(code, {
      filename: path,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: path.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
      plugins: ['react-native-worklets/plugin'],
    })
    return { code: result?.code ?? code, map: JSON.stringify(result?.map) }
  },
})

export default defineConfig({
  root: resolvePath('.'),
  // One cache per port lets two stacks run at the same time.
  cacheDir: resolvePath(`../../node_modules/.vite/preview-${PREVIEW_PORT}`),
  clearScreen: false,
  plugins: [compileWorklets(), react()],
  define: { ...define, 'import.meta.env.PUBLIC_URL': JSON.stringify(PUBLIC_URL) },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: `${sourceDirectory}/` },
    ],
  },
  optimizeDeps: {
    // A dependency found after start-up forces a page reload, which fails a running test. So scan
    // the imports at every start, and serve the icons, each its own import, without bundling.
    force: true,
    exclude: ['lucide-react-native'],
    include: ['react-native-svg'],
    rolldownOptions: {
      moduleTypes,
      resolve: { extensions },
      transform: { define },
      plugins: [compileWorklets()],
    },
  },
  // The end-to-end tests serve a build, which loads faster than hundreds of separate modules.
  build: {
    outDir: resolvePath(`../../build/preview-${PREVIEW_PORT}`),
    emptyOutDir: true,
    minify: false,
    rolldownOptions: { moduleTypes },
  },
  preview: { port: Number(PREVIEW_PORT) },
  server: {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    hmr: PREVIEW_HMR !== 'off',
  },
})
