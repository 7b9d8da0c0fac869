/* global afterAll, beforeAll, describe, expect, test */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { updateAppDelegate, updateBridgingHeader } = require('./ios-call-sources');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'app.json',
  'assets',
  'locales',
  'package.json',
  'plugins',
];
const PREBUILD_TIMEOUT_MS = 180_000;

let outputDirectory;

function readOutput(filePath) {
  return fs.readFileSync(path.join(outputDirectory, filePath), 'utf8');
}

const readAppDelegate = () => readOutput('ios/Crewline/AppDelegate.swift');
const readBridgingHeader = () => readOutput('ios/Crewline/Crewline-Bridging-Header.h');
const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'crewline-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('acceptance check 5: the generated iOS project', () => {
  test('sets up calls before it starts React Native', () => {
    expect(readAppDelegate()).toMatch(
      /didFinishLaunchingWithOptions[^}]*setUpCalls\(\)[^]*startReactNative/,
    );
  });

  test('has the permission texts in Dutch', () => {
    expect(readOutput('ios/Crewline/Supporting/nl.lproj/InfoPlist.strings')).toMatch(
      /NSMicrophoneUsageDescription.*microfoon/,
    );
  });

  test('reports a VoIP push to CallKit', () => {
    expect(readAppDelegate()).toMatch(
      /PKPushRegistryDelegate[^]*reportNewIncomingCall[^]*fromPushKit: true/,
    );
  });

  test.each(['RNCallKeep.h', 'RNVoipPushNotificationManager.h'])(
    'exposes %s to Swift',
    (header) => {
      expect(readBridgingHeader()).toContain(header);
    },
  );

  test.each(['audio', 'voip'])('has the background mode %s', (mode) => {
    const [modes] = readOutput('ios/Crewline/Info.plist').match(/UIBackgroundModes[^]*?<\/array>/);

    expect(modes).toContain(`<string>${mode}</string>`);
  });

  test('explains that the microphone is for calls', () => {
    expect(readOutput('ios/Crewline/Info.plist')).toMatch(
      /NSMicrophoneUsageDescription<\/key>\s*<string>.*calls/,
    );
  });

  test('is entitled to receive pushes', () => {
    expect(readOutput('ios/Crewline/Crewline.entitlements')).toContain('aps-environment');
  });
});

describe('acceptance check 5: the generated Android project', () => {
  test.each([
    'android:permission="android.permission.BIND_TELECOM_CONNECTION_SERVICE"',
    'android:foregroundServiceType="phoneCall|microphone"',
    '<action android:name="android.telecom.ConnectionService"/>',
  ])('declares the connection service with %s', (declaration) => {
    const [service] = readManifest().match(/<service[^>]*VoiceConnectionService[^]*?<\/service>/);

    expect(service).toContain(declaration);
  });

  test.each(['RECORD_AUDIO', 'FOREGROUND_SERVICE_MICROPHONE', 'FOREGROUND_SERVICE_PHONE_CALL'])(
    'requests %s',
    (permission) => {
      expect(readManifest()).toContain(
        `<uses-permission android:name="android.permission.${permission}"/>`,
      );
    },
  );

  test('links a react-native-callkeep that exports each method once', () => {
    const source = readOutput(
      'node_modules/react-native-callkeep/android/src/main/java/io/wazo/callkeep/RNCallKeepModule.java',
    );

    const methodNames = source.match(/(?<=@ReactMethod\s+public void )\w+/g);

    expect(methodNames).toEqual([...new Set(methodNames)]);
  });
});

test('a second run leaves the app delegate unchanged', () => {
  expect(updateAppDelegate(readAppDelegate())).toBe(readAppDelegate());
});

test('a second run leaves the bridging header unchanged', () => {
  expect(updateBridgingHeader(readBridgingHeader())).toBe(readBridgingHeader());
});

test('throws if the app delegate lacks the text that it modifies', () => {
  expect(() => updateAppDelegate('import React\n')).toThrow('let delegate = ReactNativeDelegate()');
});
