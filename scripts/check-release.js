// Checks what can be checked of the native builds without a platform SDK: autolinking,
// codegen, the bundles of both entry files and their compilation to Hermes bytecode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, relative, resolve } from 'node:path';

const OUTPUT_DIRECTORY = resolve('build/release-check');
const TEMPORARY_DIRECTORY = resolve('build/release-check/tmp');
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

// Without forceOutputPath, codegen writes into node_modules. It never removes its temporary files.
function runCodegen(platform) {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      `--path=${process.cwd()}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${OUTPUT_DIRECTORY}`,
      '--forceOutputPath',
    ],
    { encoding: 'utf8', env: { ...process.env, TMPDIR: TEMPORARY_DIRECTORY } },
  );
}

/** Bundles `entryFile`, compiles it to Hermes bytecode and returns the paths of its sources. */
function buildBundle({ platform, entryFile, isDebug }) {
  const name = `${platform}-${isDebug ? 'debug' : 'release'}`;
  const bundlePath = `${OUTPUT_DIRECTORY}/${name}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${name}.hbc`;
  runReactNative(
    'bundle',
    `--entry-file=${entryFile}`,
    `--dev=${isDebug}`,
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${name}-assets`,
    `--sourcemap-output=${sourceMapPath}`,
  );
  execFileSync(HERMESC_PATH, [
    isDebug ? '-O0' : '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${name}: ${statSync(bytecodePath).size} bytes of Hermes bytecode`,
  );
  return JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sections.flatMap(({ map }) => map.sources)
    .filter(source => source.startsWith(process.cwd()))
    .map(source => relative('.', source));
}

function checkReleaseSources(sourcePaths) {
  const unexpectedPaths = sourcePaths.filter(
    path => !RELEASE_SOURCE_PATTERN.test(path),
  );
  assert.ok(sourcePaths.includes('src/App.js'));
  assert.deepEqual(unexpectedPaths, []);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(TEMPORARY_DIRECTORY, { recursive: true });
const autolinking = runAutolinking();
for (const platform of Object.keys(PDF_VIEW_PACKAGES)) {
  checkPdfViewLinking(autolinking, platform);
  runCodegen(platform);
  checkReleaseSources(
    buildBundle({ platform, entryFile: 'index.js', isDebug: false }),
  );
}
// The debug entry adds no platform-specific file, so one platform covers it.
buildBundle({
  platform: 'ios',
  entryFile: 'dev/device/index.js',
  isDebug: true,
});
