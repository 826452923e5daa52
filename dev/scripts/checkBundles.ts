/** Exports the iOS and Android bundles, and fails if one holds a module from dev/. */

import { execFileSync } from "node:child_process"
import { readFileSync, statSync } from "node:fs"
import path from "node:path"
import {
	EXPO_ENVIRONMENT,
	EXPO_PATH,
	exitWithMessage,
	ROOT_DIRECTORY,
	runOrExit,
} from "./environment"

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist")
const PLATFORMS = ["ios", "android"] as const
// Hermes ships its compiler for Linux on x86-64 only.
const CAN_COMPILE_BYTECODE = process.platform !== "linux" || process.arch === "x64"

type Platform = (typeof PLATFORMS)[number]
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> }

function readJson<Content>(filePath: string): Content {
	return JSON.parse(readFileSync(filePath, "utf8"))
}

function checkBundle(platform: Platform): void {
	const metadata = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, "metadata.json"))
	const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle)
	// Sources are relative to the project root, with a leading slash.
	const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`)
	if (!sources.includes("/App.tsx")) {
		exitWithMessage(`The ${platform} source map does not list /App.tsx, so it cannot be checked.`)
	}
	const devSources = sources.filter((source) => source.startsWith("/dev/"))
	if (devSources.length > 0) {
		exitWithMessage(`The ${platform} bundle holds modules from dev/: ${devSources.join(", ")}`)
	}
	const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2)
	const format = CAN_COMPILE_BYTECODE ? "bytecode" : "JavaScript"
	console.log(
		`${platform}: ${megabytes} MB of ${format}, ${sources.length} modules, none from dev/`,
	)
}

const env = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: "https://school.example" }

runOrExit(
	EXPO_PATH,
	[
		"export",
		...PLATFORMS.map((platform) => `--platform=${platform}`),
		`--output-dir=${OUTPUT_DIRECTORY}`,
		"--source-maps",
		...(CAN_COMPILE_BYTECODE ? [] : ["--no-bytecode"]),
	],
	{ env },
)
PLATFORMS.forEach(checkBundle)

execFileSync(EXPO_PATH, ["config", "--type", "introspect"], {
	cwd: ROOT_DIRECTORY,
	env: { ...process.env, ...env },
	stdio: ["ignore", "ignore", "inherit"],
})
console.log("The config plugins run for both platforms.")
