// What a release needs of the generated native projects that app.config.ts has no setting for.
const { appendFileSync } = require('node:fs');
const path = require('node:path');
const {
  withAppBuildGradle,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

/** The template signs a release with the public debug key. Unsigned, it takes the lender's own. */
const withUnsignedRelease = (config) =>
  withAppBuildGradle(config, (gradle) => {
    const { contents } = gradle.modResults;
    gradle.modResults.contents = contents.replace(
      /(\brelease \{[^}]*?)signingConfig signingConfigs\.debug/,
      '$1',
    );
    return gradle;
  });

/** expo-notifications always asks for remote push. Reminders are local, and need no entitlement. */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** Xcode evaluates app.config.ts again as it builds, without the shell's variables but with this file's. */
const withAddressForXcode = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const quoted = `'${(mod.extra.apiUrl ?? '').replaceAll("'", "'\\''")}'`;
      appendFileSync(
        path.join(mod.modRequest.platformProjectRoot, '.xcode.env'),
        `\nexport EDLOAN_API_URL=${quoted}\n`,
      );
      return mod;
    },
  ]);

module.exports = (config) =>
  withPlugins(config, [withUnsignedRelease, withoutPushEntitlement, withAddressForXcode]);
