const path = require("node:path");
const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");

const RESOURCE = "data_extraction_rules";
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

/**
 * Keeps the app's data out of Android's cloud backup and phone-to-phone transfer.
 * From Android 12, `allowBackup: false` stops only the first.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) => withRulesInManifest(withRulesFile(config));

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withRulesFile = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      const excludeAll = () => ({
        exclude: DOMAINS.map((domain) => ({ $: { domain, path: "." } })),
      });
      await XML.writeXMLAsync({
        path: path.join(resources, "xml", `${RESOURCE}.xml`),
        xml: {
          "data-extraction-rules": {
            "cloud-backup": excludeAll(),
            "device-transfer": excludeAll(),
          },
        },
      });
      return mod;
    },
  ]);

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE}`;
    return mod;
  });
