// All of a phone build that needs no phone SDK: autolinking, codegen, Metro and the Hermes compiler.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { install, ROOT, temporaryFolder } from './setup.mjs';

const MAX_BYTECODE_BYTES = 6_000_000;
const SERVER = 'https://perks.example.com';
const CLI = 'node_modules/react-native/cli.js';
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

install();
process.chdir(ROOT);
const out = temporaryFolder('phones');

const options = url => ({
  encoding: 'utf8',
  env: { ...process.env, PERKS_URL: url, SENTRY_DSN: 'https://key@sentry.example.com/1' },
  stdio: 'pipe',
});
const node = (...args) => execFileSync(process.execPath, args, options(SERVER));
const manifest = name =>
  JSON.parse(fs.readFileSync(join('node_modules', name, 'package.json'), 'utf8'));

const { devDependencies } = JSON.parse(fs.readFileSync('package.json', 'utf8'));
const nativeModules = Object.keys(devDependencies).filter(
  name =>
    name !== 'react-native' &&
    fs.readdirSync(join('node_modules', name)).some(file => file.endsWith('.podspec')),
);
const { dependencies: linked } = JSON.parse(node(CLI, 'config'));
assert.ok(nativeModules.length > 0);
for (const name of nativeModules) {
  assert.ok(
    linked[name]?.platforms.android && linked[name].platforms.ios,
    `${name} is not autolinked`,
  );
}
console.log(`Autolinking finds all ${nativeModules.length} native modules on both platforms`);

const iosFile = path => fs.readFileSync(`ios/EmployeePerks${path}`, 'utf8');
const reasonsIn = path => iosFile(path).match(/NS\w+UsageDescription/g);
for (const language of ['en', 'fr', 'fr-CA']) {
  const strings = `/${language}.lproj/InfoPlist.strings`;
  assert.deepEqual(reasonsIn(strings), reasonsIn('/Info.plist'));
  assert.ok(iosFile('.xcodeproj/project.pbxproj').includes(strings), `Xcode lacks ${strings}`);
}
console.log('Each iOS permission has its reason in three languages');

// async-storage looks its KSP up by our Kotlin version, and takes one that cannot build when it finds none.
const gradle = fs.readFileSync('android/build.gradle', 'utf8');
const [, kotlin] = /kotlinVersion = "(.+)"/.exec(gradle);
const kspTable = fs.readFileSync(
  'node_modules/@react-native-async-storage/async-storage/android/config.gradle',
  'utf8',
);
assert.ok(
  kspTable.includes(`"${kotlin}-`) ||
    (/kspVersion = /.test(gradle) && kspTable.includes('OrDefault("kspVersion")')),
  `async-storage has no KSP version for Kotlin ${kotlin}`,
);

const specs = nativeModules
  .flatMap(name => manifest(name).codegenConfig ?? [])
  .flatMap(({ name, includesGeneratedCode }) => (includesGeneratedCode ? [] : name));
const bundleArgs = (platform, file) => [
  ...[CLI, 'bundle', '--platform', platform, '--dev', 'false', '--minify', 'false'],
  ...['--entry-file', 'index.js', '--bundle-output', file],
];

for (const platform of ['android', 'ios']) {
  const generated = join(out, platform);
  node(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '-p',
    '.',
    '-t',
    platform,
    '-o',
    generated,
  );
  const files = fs.readdirSync(generated, { recursive: true }).join('\n');
  for (const spec of specs) assert.ok(files.includes(spec), `codegen wrote nothing for ${spec}`);

  const bundle = join(out, `${platform}.js`);
  node(...bundleArgs(platform, bundle));
  assert.ok(
    fs.readFileSync(bundle, 'utf8').includes(SERVER),
    "the bundle lacks the server's address",
  );
  const hermesc = join('node_modules/hermes-compiler/hermesc', HERMESC[process.platform]);
  execFileSync(hermesc, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
  const { size } = fs.statSync(`${bundle}.hbc`);
  console.log(
    `${platform}: codegen for ${specs.length} specs, ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
  assert.ok(size <= MAX_BYTECODE_BYTES, 'the bytecode is over 6 MB');
}

const insecure = spawnSync(
  process.execPath,
  bundleArgs('android', join(out, 'http.js')),
  options('http://perks.example.com'),
);
assert.notEqual(insecure.status, 0);
assert.match(insecure.stdout + insecure.stderr, /needs an https server/);
console.log('A release bundle for an http server is refused');
