/**
 * Starts the server, the browser preview and, unless `--preview-only` is set, the phone bundler.
 * `--empty-school` replaces the demo school with a school that has no data.
 */

import { randomBytes } from "node:crypto"
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs"
import path from "node:path"
import { parseArgs } from "node:util"
import concurrently, { type ConcurrentlyCommandInput } from "concurrently"
import appConfig from "../../app.json"
import testLogins from "../testLogins.json"
import {
	DATABASE_URL,
	ensureDatabase,
	EXPO_ENVIRONMENT,
	exitWithMessage,
	KINDPATCH_MODULE,
	PYTHON_PATH,
	ROOT_DIRECTORY,
	runOrExit,
} from "./environment"
import { findLanAddress, LOOPBACK_ADDRESS, probePort, waitForUrl } from "./network"

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/.data")
const STARTUP_TIMEOUT_MS = 180_000

/** `host` is the address at which the phone reaches this computer. */
type PhoneBundler = { host: string; port: number }

type StartOptions = { isPreviewOnly: boolean; isEmptySchool: boolean }

async function getFreePort(variableName: string, defaultPort: number): Promise<number> {
	const value = process.env[variableName] || String(defaultPort)
	return probePort(Number(value)).catch(() =>
		exitWithMessage(`Port ${value} is not available: free it or set ${variableName}.`),
	)
}

async function getPhoneBundler(): Promise<PhoneBundler> {
	const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress()
	if (!host) console.warn("This computer has no LAN address, so a phone cannot reach it.")
	return { host: host ?? LOOPBACK_ADDRESS, port: await getFreePort("KINDPATCH_PHONE_PORT", 8081) }
}

/** The secret is kept, so that a restart signs nobody out. */
function loadJwtSecret(): string {
	const secretPath = path.join(DATA_DIRECTORY, "jwt-secret")
	if (!existsSync(secretPath)) {
		writeFileSync(secretPath, randomBytes(32).toString("hex"), { mode: 0o600 })
	}
	return readFileSync(secretPath, "utf8")
}

/** `storageSuffix` is appended to the names of the database and the media directory. */
function createServerEnvironment(publicUrl: string, previewPort: number, storageSuffix: string) {
	const mediaDirectory = path.join(DATA_DIRECTORY, `media${storageSuffix}`)
	mkdirSync(mediaDirectory, { recursive: true })
	return {
		DATABASE_URL: DATABASE_URL.replace(/(?=\?|$)/, storageSuffix),
		JWT_SECRET: loadJwtSecret(),
		MEDIA_DIRECTORY: mediaDirectory,
		PUBLIC_URL: publicUrl,
		CORS_ORIGINS: `http://localhost:${previewPort},http://${LOOPBACK_ADDRESS}:${previewPort}`,
	}
}

function createBundlerCommand(
	name: string,
	expoArguments: string,
	env: Record<string, string>,
): ConcurrentlyCommandInput {
	return {
		name,
		command: `node_modules/.bin/expo start ${expoArguments}`,
		env: { ...EXPO_ENVIRONMENT, ...env },
	}
}

/** The Expo CLI prints its own QR code only when it has the terminal to itself. */
function printPhoneLink({ host, port }: PhoneBundler): void {
	const bundlerUrl = encodeURIComponent(`http://${host}:${port}`)
	const link = `exp+${appConfig.expo.slug}://expo-development-client/?url=${bundlerUrl}`
	console.log("\nScan this with a phone that has the development build:\n")
	runOrExit(PYTHON_PATH, ["-m", "segno.cli", "--compact", "--border=2", link])
	console.log(`\nPhone:            ${link}`)
}

function printTestLogins(): void {
	console.log("Test logins:")
	for (const { role, name, email, password } of testLogins) {
		console.log(`  ${role.padEnd(12)} ${name.padEnd(18)} ${email.padEnd(32)} ${password}`)
	}
}

async function startDevelopment({ isPreviewOnly, isEmptySchool }: StartOptions): Promise<void> {
	const apiPort = await getFreePort("KINDPATCH_API_PORT", 8000)
	const previewPort = await getFreePort("KINDPATCH_PREVIEW_PORT", 8082)
	const phone = isPreviewOnly ? undefined : await getPhoneBundler()
	const apiUrl = `http://${phone?.host ?? "localhost"}:${apiPort}`

	const serverEnvironment = createServerEnvironment(
		apiUrl,
		previewPort,
		isEmptySchool ? "_empty" : "",
	)
	ensureDatabase(serverEnvironment.DATABASE_URL)
	runOrExit(PYTHON_PATH, [...KINDPATCH_MODULE, "migrate"], { env: serverEnvironment })
	if (!isEmptySchool) runOrExit(PYTHON_PATH, ["-m", "dev.demo_school"], { env: serverEnvironment })

	const apiHost = phone ? "0.0.0.0" : LOOPBACK_ADDRESS
	const commands = [
		{
			name: "server",
			command: `server/.venv/bin/python -m kindpatch serve --host ${apiHost} --port ${apiPort}`,
			env: serverEnvironment,
		},
		createBundlerCommand("preview", `--localhost --port ${previewPort} ./dev`, {
			EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}`,
			// The browser has its own DevTools, so this skips the download of React Native's.
			EXPO_UNSTABLE_HEADLESS: "1",
		}),
	]
	const readinessPaths = [`${apiPort}/health`, `${previewPort}/status`]
	if (phone) {
		commands.push(
			createBundlerCommand("phone", `--dev-client --port ${phone.port}`, {
				EXPO_PUBLIC_API_URL: apiUrl,
				REACT_NATIVE_PACKAGER_HOSTNAME: phone.host,
			}),
		)
		readinessPaths.push(`${phone.port}/status`)
	}

	concurrently(commands, {
		cwd: ROOT_DIRECTORY,
		killOthersOn: ["success", "failure"],
		prefixColors: "auto",
	}).result.then(
		() => process.exit(0),
		() => process.exit(1),
	)

	const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS)
	await Promise.all(
		readinessPaths.map((suffix) => waitForUrl(`http://${LOOPBACK_ADDRESS}:${suffix}`, signal)),
	)
	if (phone) printPhoneLink(phone)
	console.log(`Browser preview:  http://localhost:${previewPort}\nServer:           ${apiUrl}\n`)
	if (isEmptySchool) runOrExit(PYTHON_PATH, ["-m", "dev.empty_school"], { env: serverEnvironment })
	else printTestLogins()
	console.log("\nPress Ctrl-C to stop.\n")
}

const { values } = parseArgs({
	options: {
		"preview-only": { type: "boolean", default: false },
		"empty-school": { type: "boolean", default: false },
	},
})
startDevelopment({
	isPreviewOnly: values["preview-only"],
	isEmptySchool: values["empty-school"],
}).catch(console.error)
