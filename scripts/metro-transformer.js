const { dirname, resolve } = require('node:path');
const { buildSync } = require('esbuild');
const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const upstream = require(getDefaultConfig(resolve(__dirname, '..')).transformer.babelTransformerPath);

/**
 * Metro bundles a library whole. A file named *.shaken.ts lists the parts of one that the app uses, and
 * esbuild reduces it to just that code before Metro sees it.
 */
function shake({ filename, src, options }) {
  const { outputFiles } = buildSync({
    stdin: { contents: src, loader: 'ts', resolveDir: dirname(resolve(options.projectRoot, filename)) },
    bundle: true,
    format: 'esm',
    external: ['react', 'react-native', 'react-native-svg'],
    write: false,
  });
  return outputFiles[0].text;
}

function transform(file) {
  // Here, because it is the one step that Xcode, Gradle and `npm run bundle` all take.
  if (file.filename === 'index.ts' && !file.options.dev) {
    tsx.require('./releaseChecks.ts', module.filename).checkBackendAddress(process.env.EXPO_PUBLIC_API_URL);
  }
  return upstream.transform(file.filename.endsWith('.shaken.ts') ? { ...file, src: shake(file) } : file);
}

module.exports = { ...upstream, transform };
