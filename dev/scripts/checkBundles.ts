/** Exports the iOS and Android bundles, and fails if one is too large or holds a module from dev/. */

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
const ENVIRONMENT = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: "https://school.example" }
const MAX_BYTECODE_MB = 4.5
// Hermes ships its compiler for Linux on x86-64 only.
const CAN_COMPILE_BYTECODE = process.platform !== "linux" || process.arch === "x64"

type Platform = "ios" | "android"
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> }

function readJson<Content>(filePath: string): Content {
	return JSON.parse(readFileSync(filePath, "utf8"))
}

function exportBundles(...flags: string[]): void {
	runOrExit(EXPO_PATH, ["export", `--output-dir=${OUTPUT_DIRECTORY}`, "--source-maps", ...flags], {
		env: ENVIRONMENT,
	})
}

function getBundlePath(platform: Platform): string {
	const metadata = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, "metadata.json"))
	return path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle)
}

function checkSources(platform: Platform): void {
	// Sources are relative to the project root, with a leading slash.
	const { sources } = readJson<{ sources: string[] }>(`${getBundlePath(platform)}.map`)
	if (!sources.includes("/App.tsx")) {
		exitWithMessage(`The ${platform} source map does not list /App.tsx, so it cannot be checked.`)
	}
	const devSources = sources.filter((source) => source.startsWith("/dev/"))
	if (devSources.length > 0) {
		exitWithMessage(`The ${platform} bundle holds modules from dev/: ${devSources.join(", ")}`)
	}
	console.log(`${platform}: ${sources.length} modules, none from dev/`)
}

// The source map of a bytecode bundle omits JSON modules, such as the test logins. Both platforms
// import the same files of the app, so the plain iOS bundle covers those.
exportBundles("--platform=ios", "--no-bytecode")
checkSources("ios")
exportBundles("--platform=android", ...(CAN_COMPILE_BYTECODE ? [] : ["--no-bytecode"]))
checkSources("android")

if (CAN_COMPILE_BYTECODE) {
	const megabytes = statSync(getBundlePath("android")).size / 1e6
	console.log(`android: ${megabytes.toFixed(2)} MB of bytecode`)
	if (megabytes >= MAX_BYTECODE_MB)
		exitWithMessage(`The bytecode must be under ${MAX_BYTECODE_MB} MB.`)
}

execFileSync(EXPO_PATH, ["config", "--type", "introspect"], {
	cwd: ROOT_DIRECTORY,
	env: { ...process.env, ...ENVIRONMENT },
	stdio: ["ignore", "ignore", "inherit"],
})
console.log("The config plugins run for both platforms.")
