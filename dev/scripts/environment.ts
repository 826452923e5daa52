import { spawnSync } from "node:child_process"
import { existsSync } from "node:fs"
import path from "node:path"

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..")
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server")
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python")
/**
 * Python's arguments for the `kindpatch` command. `poetry -C server install` writes scripts with
 * a relative interpreter path, so .venv/bin/kindpatch runs only from server/.
 */
export const KINDPATCH_MODULE = ["-m", "kindpatch"]
export const EXPO_PATH = path.join(ROOT_DIRECTORY, "node_modules/.bin/expo")

export const DATABASE_URL =
	process.env.DATABASE_URL || "postgresql://postgres@127.0.0.1:5432/kindpatch_dev"

/** Keeps the Expo CLI from contacting Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" }

export function exitWithMessage(message: string): never {
	console.error(message)
	process.exit(1)
}

type CommandOptions = { cwd?: string; env?: Record<string, string> }

/** Runs `command` in the foreground. If it fails, this process exits with the same status. */
export function runOrExit(command: string, args: string[], options: CommandOptions = {}): void {
	const { status, error } = spawnSync(command, args, {
		cwd: options.cwd ?? ROOT_DIRECTORY,
		env: { ...process.env, ...options.env },
		stdio: "inherit",
	})
	if (error) exitWithMessage(`Could not run ${command}: ${error.message}.`)
	if (status !== 0) process.exit(status ?? 1)
}

export function requireServerPackages(): void {
	if (existsSync(path.join(SERVER_DIRECTORY, ".venv/bin/kindpatch"))) return
	if (spawnSync("poetry", ["--version"]).error) {
		exitWithMessage(
			"Poetry is not on PATH: install Python 3.11 or newer and Poetry 2, then run `poetry -C server install`.",
		)
	}
	exitWithMessage("The server's packages are not installed: run `poetry -C server install`.")
}

function checkDatabase(databaseUrl: string, args: string[]): void {
	requireServerPackages()
	runOrExit(PYTHON_PATH, [path.join(__dirname, "check_database.py"), ...args], {
		env: { DATABASE_URL: databaseUrl },
	})
}

/** Exits unless PostgreSQL is reachable. */
export function requireDatabaseServer(): void {
	checkDatabase(DATABASE_URL, [])
}

/** Creates the database of `databaseUrl` if it is missing. Exits unless PostgreSQL is reachable. */
export function ensureDatabase(databaseUrl: string): void {
	checkDatabase(databaseUrl, ["--create"])
}
