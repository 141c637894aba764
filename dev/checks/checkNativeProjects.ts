import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
/** INTERNET serves development builds and Play Billing, and VIBRATE serves haptics. Libraries add theirs during the Gradle build. */
const EXPECTED_APP_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.VIBRATE'];

function runTool(args: string[], directory: string): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync('npx', ['--no', '--', ...args], { cwd: directory, env, encoding: 'utf8' });
}

function checkAutolinking(platform: 'apple' | 'android'): void {
  const output = runTool(['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'], PROJECT_DIRECTORY);
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(output);
  const storeModule = modules.find(({ packageName }) => packageName === 'native-store');
  assert(storeModule, `autolinking must resolve native-store on ${platform}`);
  assert.match(JSON.stringify(storeModule), /NativeStoreModule/, `native-store must register its class on ${platform}`);
}

function checkAndroidProject(directory: string): void {
  const manifest = readFileSync(path.join(directory, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  const permissions = [...manifest.matchAll(/<uses-permission [^>]*android:name="([^"]+)"[^>]*>/g)]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, permission]) => permission);
  assert.deepEqual(permissions.sort(), EXPECTED_APP_PERMISSIONS);
  assert.match(manifest, /c2dm\.permission\.RECEIVE" tools:node="remove"/, 'the push permission must be removed');
  assert.match(manifest, /android:allowBackup="false"/, 'allowBackup must be false');
}

function checkIosProject(directory: string): void {
  const readFile = (fileName: string): string => readFileSync(path.join(directory, 'ios/Arrowise', fileName), 'utf8');
  assert.doesNotMatch(readFile('Arrowise.entitlements'), /<key>/, 'the app must request no entitlement');
  assert.doesNotMatch(
    readFile('Info.plist'),
    /UsageDescription|UIBackgroundModes/,
    'Info.plist must request no permission',
  );
}

/** Prebuild edits package.json and writes `ios/` and `android/`, so it runs on a temporary copy. */
function checkPrebuild(): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'arrowise-prebuild-'));
  try {
    PREBUILD_INPUTS.forEach((name) =>
      cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true }),
    );
    symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
    runTool(['expo', 'prebuild', '--no-install'], directory);
    checkAndroidProject(directory);
    checkIosProject(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

checkAutolinking('apple');
checkAutolinking('android');
checkPrebuild();
console.log('native-store is linked, prebuild succeeds, and neither project requests an unused permission');
