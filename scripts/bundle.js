// Builds the phones' JavaScript into build/, without Xcode or the Android SDK.
// Usage: npm run bundle [-- android|ios]
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.join(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const NEVER_RELEASED = ['dev', 'test', '__tests__', 'bench'];
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function run(command, args) {
  execFileSync(command, args, { cwd: ROOT, stdio: 'inherit' });
}

function bundle({ platform, entry, dev, output }) {
  fs.mkdirSync(path.dirname(output), { recursive: true });
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entry}`,
    `--dev=${dev}`,
    '--minify=false',
    `--bundle-output=${output}`,
    `--sourcemap-output=${output}.map`,
    `--assets-dest=${path.dirname(output)}`,
  ]);
}

function refuseDevModules(sourceMap) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMap, 'utf8'));
  const strays = sources
    .map(source => path.relative(ROOT, path.resolve(ROOT, source)))
    .filter(file => NEVER_RELEASED.includes(file.split(path.sep)[0]));
  if (strays.length > 0) {
    throw new Error(`A release must not hold:\n  ${strays.join('\n  ')}`);
  }
}

function compile(source, bytecode) {
  // React Native's own compiler, since bytecode must match its engine.
  const compiler = require.resolve('hermes-compiler/package.json', {
    paths: [path.join(ROOT, 'node_modules/react-native')],
  });
  const hermesc = path.join(compiler, '../hermesc', HERMESC[process.platform]);
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  run(hermesc, [...flags, '-out', bytecode, source]);
}

function buildRelease(platform) {
  const output = path.join(ROOT, 'build', platform, 'release', 'index.bundle');
  const bytecode = `${output}.hbc`;
  bundle({ platform, entry: 'index.js', dev: false, output });
  refuseDevModules(`${output}.map`);
  compile(output, bytecode);

  const megabytes = (fs.statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform} release: ${megabytes} MB of bytecode`);
}

function buildDebug(platform) {
  const output = path.join(ROOT, 'build', platform, 'debug', 'phone.bundle');
  bundle({ platform, entry: 'dev/phone.js', dev: true, output });
}

function main(requested) {
  const unknown = requested.find(name => !PLATFORMS.includes(name));
  if (unknown) {
    throw new Error(`Unknown platform "${unknown}": use android or ios`);
  }
  for (const platform of requested.length > 0 ? requested : PLATFORMS) {
    buildRelease(platform);
    buildDebug(platform);
  }
}

try {
  main(process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
