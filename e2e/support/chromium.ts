import { existsSync } from "node:fs"
import path from "node:path"
import { exitWithMessage } from "../../dev/scripts/environment"

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"]

export const CHROMIUM_ARGUMENTS = [
	"--disable-background-networking",
	"--disable-component-update",
	"--disable-quic",
	"--disable-sync",
	// Only loopback resolves, so a request to a third-party host fails.
	"--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
]

export function findChromium(): string {
	const candidatePaths = String(process.env.PATH ?? "")
		.split(path.delimiter)
		.flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
	return (
		process.env.CHROMIUM_PATH ||
		candidatePaths.find((candidatePath) => existsSync(candidatePath)) ||
		exitWithMessage("Chromium is not on PATH: install it or set CHROMIUM_PATH.")
	)
}
