const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod, withGradleProperties } = require('expo/config-plugins');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** A debug build loads its code over the network. Its own manifest outranks the main one, which blocks INTERNET. */
const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];
const INTERNET = '<uses-permission android:name="android.permission.INTERNET" tools:node="replace"/>';

function writeAndroidFiles(config) {
  const sources = join(config.modRequest.platformProjectRoot, 'app/src');
  mkdirSync(join(sources, 'main/res/xml'), { recursive: true });
  writeFileSync(join(sources, 'main/res/xml/no_extraction.xml'), EXTRACTION_RULES);
  for (const sourceSet of DEBUG_SOURCE_SETS) {
    const path = join(sources, sourceSet, 'AndroidManifest.xml');
    const manifest = readFileSync(path, 'utf8');
    if (!manifest.includes(INTERNET))
      writeFileSync(path, manifest.replace('<application', `${INTERNET}\n    <application`));
  }
  return config;
}

/** Since Android 12, allowBackup="false" no longer stops a transfer to another device. */
function forbidExtraction(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/no_extraction';
  return config;
}

/** The default of 6 MB would cap the library at about 15,000 Documents. */
function raiseIndexLimit(config) {
  const key = 'AsyncStorage_db_size_in_MB';
  config.modResults = [
    ...config.modResults.filter((line) => line.key !== key),
    { type: 'property', key, value: '512' },
  ];
  return config;
}

module.exports = (config) => {
  const withFiles = withDangerousMod(config, ['android', writeAndroidFiles]);
  return withGradleProperties(withAndroidManifest(withFiles, forbidExtraction), raiseIndexLimit);
};
