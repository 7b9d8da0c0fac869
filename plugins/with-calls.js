const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const { updateAppDelegate, updateBridgingHeader } = require('./ios-call-sources');

const CONNECTION_SERVICE_NAME = 'io.wazo.callkeep.VoiceConnectionService';
// react-native-callkeep's own manifest adds CALL_PHONE, READ_PHONE_NUMBERS and READ_PHONE_STATE.
const ANDROID_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.FOREGROUND_SERVICE_PHONE_CALL',
  'android.permission.MANAGE_OWN_CALLS',
];

function withBackgroundModes(config) {
  return withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes ?? [];
    modConfig.modResults.UIBackgroundModes = [...new Set([...modes, 'audio', 'voip'])];
    return modConfig;
  });
}

function withPushRegistryDelegate(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = updateAppDelegate(modConfig.modResults.contents);
    return modConfig;
  });
}

function withBridgingHeader(config) {
  async function updateHeaderFile(modConfig) {
    const { platformProjectRoot, projectName } = modConfig.modRequest;
    const filePath = path.join(
      platformProjectRoot,
      projectName,
      `${projectName}-Bridging-Header.h`,
    );
    await fs.writeFile(filePath, updateBridgingHeader(await fs.readFile(filePath, 'utf8')));
    return modConfig;
  }
  return withDangerousMod(config, ['ios', updateHeaderFile]);
}

function withConnectionService(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter(
        ({ $ }) => $['android:name'] !== CONNECTION_SERVICE_NAME,
      ),
      {
        $: {
          'android:name': CONNECTION_SERVICE_NAME,
          'android:label': '@string/app_name',
          'android:exported': 'true',
          'android:permission': 'android.permission.BIND_TELECOM_CONNECTION_SERVICE',
          'android:foregroundServiceType': 'phoneCall|microphone',
        },
        'intent-filter': [
          { action: [{ $: { 'android:name': 'android.telecom.ConnectionService' } }] },
        ],
      },
    ];
    return modConfig;
  });
}

/** Adds the native set-up that lets a closed app ring, which react-native-callkeep leaves manual. */
module.exports = function withCalls(config) {
  return withPlugins(config, [
    withBackgroundModes,
    withPushRegistryDelegate,
    withBridgingHeader,
    withConnectionService,
    [AndroidConfig.Permissions.withPermissions, ANDROID_PERMISSIONS],
  ]);
};
