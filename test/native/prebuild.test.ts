import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { COMMAND_VERBS } from '../../lib/domain/command';
import { listMatches, PROJECT_ROOT, readSources } from './sources';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins', 'modules', 'native'];
const outputDirectory = mkdtempSync(join(tmpdir(), 'hourwick-prebuild-'));
const readOutput = (path: string) => readFileSync(join(outputDirectory, path), 'utf8');

function runTool(name: string, ...args: string[]) {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    NODE_ENV: 'production',
  };
  return execFileSync('npx', [name, ...args], {
    cwd: outputDirectory,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

// A copy keeps the generated ios/ and android/ away from a developer's own.
beforeAll(() => {
  for (const name of PREBUILD_INPUTS)
    cpSync(join(PROJECT_ROOT, name), join(outputDirectory, name), { recursive: true });
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(outputDirectory, 'node_modules'));
  runTool('expo', 'prebuild', '--no-install');
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('iOS', () => {
  test('has the app and the widget extension as targets', () => {
    expect(
      listMatches(
        readOutput('ios/Hourwick.xcodeproj/project.pbxproj'),
        /productType = "com\.apple\.product-type\.([\w-]+)"/g,
      ),
    ).toEqual(['app-extension', 'application']);
  });

  test('compiles the App Intents into the app', () => {
    expect(readOutput('ios/Hourwick.xcodeproj/project.pbxproj')).toContain('native/ios');
  });

  test.each(['Hourwick', 'ExpoWidgetsTarget'])(
    '%s has the app group as its only entitlement',
    (target) => {
      expect(
        listMatches(readOutput(`ios/${target}/${target}.entitlements`), /<(?:key|string)>(.*?)</g),
      ).toEqual(['com.apple.security.application-groups', 'group.app.hourwick']);
    },
  );

  test('supports Live Activities', () => {
    expect(readOutput('ios/Hourwick/Info.plist')).toMatch(
      /NSSupportsLiveActivities<\/key>\s*<true/,
    );
  });

  test('follows the system’s dark mode', () => {
    expect(readOutput('ios/Hourwick/Info.plist')).toMatch(
      /UIUserInterfaceStyle<\/key>\s*<string>Automatic/,
    );
  });

  test('links the billing module', () => {
    expect(
      runTool('expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'),
    ).toContain('StoreBillingModule');
  });
});

describe('Android', () => {
  const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');

  test('keeps only the permissions that the app uses', () => {
    expect(
      listMatches(readManifest(), /<uses-permission android:name="android\.permission\.(\w+)"\/>/g),
    ).toEqual(['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  });

  test('a release build has no network permission', () => {
    expect(readOutput('android/app/src/release/AndroidManifest.xml')).toMatch(
      /INTERNET" tools:node="remove"/,
    );
  });

  test('the database moves to a new phone and not to the cloud', () => {
    expect(readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(readOutput('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
      /<cloud-backup>.*<exclude domain="file".*<device-transfer><include domain="file"/s,
    );
  });

  test('has a shortcut for every verb', () => {
    expect(readManifest()).toContain('@xml/shortcuts');
    expect(
      listMatches(
        readOutput('android/app/src/main/res/xml/shortcuts.xml'),
        /android:value="(\w+)::"/g,
      ),
    ).toEqual([...COMMAND_VERBS].sort());
  });

  test('shortcuts write commands only through an activity that is not exported', () => {
    expect(
      listMatches(readOutput('android/app/src/main/res/xml/shortcuts.xml'), /targetClass="(.*?)"/g),
    ).toEqual(['app.hourwick.widget.ShiftShortcutActivity']);
    expect(readSources('modules/shift-widget', /AndroidManifest/)).toMatch(
      /\.ShiftShortcutActivity"[^>]*exported="false"/,
    );
  });

  test('links both local modules and not expo-widgets', () => {
    const names = JSON.parse(
      runTool('expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'),
    ).modules.map(({ packageName }) => packageName);
    expect(names.filter((name) => /widget|billing/.test(name)).sort()).toEqual([
      'shift-widget',
      'store-billing',
    ]);
  });
});
