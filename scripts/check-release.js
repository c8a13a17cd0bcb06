// Checks what can be checked of both release builds without a platform SDK:
// autolinking, codegen, the bundle of index.js and its compilation to Hermes bytecode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, relative, resolve } from 'node:path';

const OUTPUT_DIRECTORY = resolve('build/release-check');
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const RELEASE_SOURCE_PATTERN =
  /^(index\.js$|src\/|functions\/shared\/|node_modules\/)/;
const PDF_VIEW_PACKAGES = {
  ios: 'react-native-pdf',
  android: 'react-native-pdf-light',
};

function runReactNative(...args) {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    { encoding: 'utf8' },
  );
}

/** Writes the autolinking result where codegen reads it, as `pod install` does, and returns it. */
function runAutolinking() {
  const outputPath = `${OUTPUT_DIRECTORY}/build/generated/autolinking/autolinking.json`;
  const json = runReactNative('config');
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, json);
  return JSON.parse(json);
}

function checkPdfViewLinking({ dependencies }, platform) {
  const linkedNames = Object.values(PDF_VIEW_PACKAGES).filter(
    name => dependencies[name].platforms[platform],
  );
  assert.deepEqual(linkedNames, [PDF_VIEW_PACKAGES[platform]]);
}

function checkBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  runReactNative(
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  );
  const unexpectedSources = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sources.filter(source => source.startsWith(process.cwd()))
    .map(source => relative('.', source))
    .filter(source => !RELEASE_SOURCE_PATTERN.test(source));
  assert.deepEqual(unexpectedSources, []);

  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${statSync(bytecodePath).size} bytes of Hermes bytecode`,
  );
}

const autolinking = runAutolinking();
for (const platform of Object.keys(PDF_VIEW_PACKAGES)) {
  checkPdfViewLinking(autolinking, platform);
  runReactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${OUTPUT_DIRECTORY}`,
  );
  checkBundle(platform);
}
