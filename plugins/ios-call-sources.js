const fs = require('node:fs');
const path = require('node:path');

const HEADER_IMPORTS = `#import <RNCallKeep/RNCallKeep.h>
#import <RNVoipPushNotification/RNVoipPushNotificationManager.h>
`;
const EXTENSION_DECLARATION = '\nextension AppDelegate: PKPushRegistryDelegate';

function insertBefore(source, anchor, text) {
  if (source.includes(text)) return source;
  if (!source.includes(anchor)) throw new Error(`AppDelegate.swift lacks anchor="${anchor}"`);
  return source.replace(anchor, text + anchor);
}

/** Add the CallKit and PushKit set-up to `source`, replacing the extension of an earlier run. */
function updateAppDelegate(source) {
  const extension = fs.readFileSync(path.join(__dirname, 'push-registry-delegate.swift'), 'utf8');
  let contents = source.replace(new RegExp(`${EXTENSION_DECLARATION}[^]*?\n}\n`), '');
  contents = insertBefore(contents, 'import React', 'import PushKit\n');
  contents = insertBefore(contents, 'let delegate = ReactNativeDelegate()', 'setUpCalls()\n\n    ');
  return `${contents}\n${extension}`;
}

function updateBridgingHeader(source) {
  return source.includes(HEADER_IMPORTS) ? source : `${source}\n${HEADER_IMPORTS}`;
}

module.exports = { updateAppDelegate, updateBridgingHeader };
