import {transformAsync} from '@babel/core';
import path from 'node:path';
import {createLogger, defineConfig} from 'vite';

const {ARIYA_API_PORT = 8080, ARIYA_TOOLS_PORT = 8090, ARIYA_PREVIEW_PORT = 5200} = process.env;

// The `.web.js` entry selects the browser builds that libraries publish.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = {'.js': 'jsx'};
const workletPackagePattern = /react-native-(reanimated|worklets|gesture-handler|reorderable-list)/;
const workletCodePattern =
  /['"]worklet['"]|useAnimated|useDerivedValue|useFrameCallback|Gesture[.(]|with(Timing|Spring)|OnUI/;

/** Runs the worklets Babel plugin on the files that can define a worklet. */
function createWorkletsPlugin() {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      const filename = id.split('?')[0];
      const isCandidate =
        !filename.includes('node_modules') || workletPackagePattern.test(filename);
      if (!/^[^\0].*\.[jt]sx?$/.test(filename) || !isCandidate || !workletCodePattern.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result.code, map: result.map};
    },
  };
}

/** Drops the connection of a browser whose airplane-mode switch is on. */
function dropInAirplaneMode(request) {
  if (request.headers.cookie?.includes('airplaneMode=true')) {
    request.socket.destroy();
    return false;
  }
}

/** Prints one line, in place of a stack trace for each request, while the server does not listen. */
function createProxyLogger() {
  const logger = createLogger();
  const printError = logger.error;
  logger.error = (message, options) => {
    if (options?.error?.code === 'ECONNREFUSED') {
      logger.warnOnce('Waiting for the server. Its first build takes a few minutes.');
    } else {
      printError(message, options);
    }
  };
  return logger;
}

const server = {
  host: '127.0.0.1',
  port: Number(ARIYA_PREVIEW_PORT),
  strictPort: true,
  proxy: {
    '/api/': {
      target: `http://127.0.0.1:${ARIYA_API_PORT}`,
      rewrite: url => url.slice('/api'.length),
      bypass: dropInAirplaneMode,
    },
    '/tools/': {
      target: `http://127.0.0.1:${ARIYA_TOOLS_PORT}`,
      rewrite: url => url.slice('/tools'.length),
    },
  },
};

export default defineConfig(({mode}) => ({
  root: 'dev',
  define: {global: 'globalThis', __DEV__: String(mode !== 'production')},
  plugins: [createWorkletsPlugin()],
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  optimizeDeps: {
    rolldownOptions: {moduleTypes, resolve: {extensions}, plugins: [createWorkletsPlugin()]},
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      input: ['index.html', 'app.html'].map(page => path.resolve('dev', page)),
    },
  },
  clearScreen: false,
  customLogger: mode === 'development' ? createProxyLogger() : undefined,
  server,
  // Without this header, Vite compresses the bundle again for each test.
  preview: {...server, headers: {'Content-Encoding': 'identity'}},
}));
