// Keeps the access token and unsent photos and videos out of backups and transfers to a new phone.

const { mkdir, writeFile } = require("node:fs/promises")
const path = require("node:path")
const {
	AndroidConfig,
	CodeGenerator,
	withAndroidManifest,
	withAppDelegate,
	withDangerousMod,
	withPlugins,
} = require("expo/config-plugins")

const RULES_RESOURCE_NAME = "data_extraction_rules"
const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
	.map((domain) => `\n    <exclude domain="${domain}" path="." />`)
	.join("")
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`

// services/device/files.ts keeps its files in this directory. AsyncStorage excludes its own.
const SWIFT_EXCLUSION = `\
    var uploadsDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("uploads", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: uploadsDirectory, withIntermediateDirectories: true)
    try? uploadsDirectory.setResourceValues(resourceValues)`

/** From Android 12, `allowBackup: false` no longer prevents a device-to-device transfer. */
function withRulesReference(config) {
	return withAndroidManifest(config, (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
		application.$["android:dataExtractionRules"] = `@xml/${RULES_RESOURCE_NAME}`
		return modConfig
	})
}

function withRulesFile(config) {
	async function writeRules(modConfig) {
		const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml")
		await mkdir(directory, { recursive: true })
		await writeFile(path.join(directory, `${RULES_RESOURCE_NAME}.xml`), RULES_XML)
		return modConfig
	}
	return withDangerousMod(config, ["android", writeRules])
}

/** expo-file-system has no API for iOS's exclusion flag. Prebuild fails if `anchor` is not found. */
function withExcludedDirectory(config) {
	return withAppDelegate(config, (modConfig) => {
		modConfig.modResults.contents = CodeGenerator.mergeContents({
			tag: "kindpatch-backup-exclusion",
			src: modConfig.modResults.contents,
			newSrc: SWIFT_EXCLUSION,
			anchor: /let delegate = ReactNativeDelegate\(\)/,
			offset: 0,
			comment: "//",
		}).contents
		return modConfig
	})
}

module.exports = function withBackupExclusion(config) {
	return withPlugins(config, [withRulesReference, withRulesFile, withExcludedDirectory])
}
