const { dirname, resolve } = require('node:path');
const { buildSync } = require('esbuild');
const { getDefaultConfig } = require('expo/metro-config');

const upstream = require(getDefaultConfig(resolve(__dirname, '..')).transformer.babelTransformerPath);

/**
 * Metro bundles a library whole. A file named *.shaken.ts lists the parts of one that the app uses, and
 * esbuild reduces it to just that code before Metro sees it.
 */
function transform(file) {
  if (!file.filename.endsWith('.shaken.ts')) return upstream.transform(file);
  const { outputFiles } = buildSync({
    stdin: {
      contents: file.src,
      loader: 'ts',
      resolveDir: dirname(resolve(file.options.projectRoot, file.filename)),
    },
    bundle: true,
    format: 'esm',
    external: ['react', 'react-native', 'react-native-svg'],
    write: false,
  });
  return upstream.transform({ ...file, src: outputFiles[0].text });
}

module.exports = { ...upstream, transform };
