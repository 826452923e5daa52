import { spawnSync } from "node:child_process"
import { once } from "node:events"
import { createReadStream, mkdtempSync, rmSync, statSync } from "node:fs"
import { createServer, type Server } from "node:http"
import type { AddressInfo } from "node:net"
import { tmpdir } from "node:os"
import path from "node:path"
import {
	EXPO_ENVIRONMENT,
	EXPO_PATH,
	exitWithMessage,
	requireDatabaseServer,
	ROOT_DIRECTORY,
	runOrExit,
} from "../../dev/scripts/environment"
import { LOOPBACK_ADDRESS } from "../../dev/scripts/network"

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist")
// Chromium detects the type of images and fonts from their content.
const CONTENT_TYPES: Record<string, string> = {
	".css": "text/css",
	".html": "text/html; charset=utf-8",
	".js": "text/javascript; charset=utf-8",
}

/** Serves the export as a single-page app: a path that is not a file gets index.html. */
async function serveExport(): Promise<Server> {
	const server = createServer((request, response) => {
		const { pathname } = new URL(request.url ?? "/", "http://localhost")
		const requestedPath = path.join(EXPORT_DIRECTORY, pathname)
		const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile()
		const filePath = isFile ? requestedPath : path.join(EXPORT_DIRECTORY, "index.html")
		const contentType = CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream"
		createReadStream(filePath).pipe(response.writeHead(200, { "Content-Type": contentType }))
	})
	await once(server.listen(0, LOOPBACK_ADDRESS), "listening")
	return server
}

async function startPreview(): Promise<Server> {
	runOrExit(EXPO_PATH, ["export", "--platform=web", `--output-dir=${EXPORT_DIRECTORY}`, "./dev"], {
		env: EXPO_ENVIRONMENT,
	})
	const server = await serveExport()
	const { port } = server.address() as AddressInfo
	process.env.KINDPATCH_PREVIEW_URL = `http://${LOOPBACK_ADDRESS}:${port}`
	return server
}

/** Workers inherit the environment variables that this sets. */
export default async function setUpRun(): Promise<() => void> {
	requireDatabaseServer()
	if (spawnSync("psql", ["--version"]).error) {
		exitWithMessage("psql is not on PATH: install PostgreSQL's client programs.")
	}
	const previewServer = process.env.KINDPATCH_PREVIEW_URL ? undefined : await startPreview()
	const runDirectory = mkdtempSync(path.join(tmpdir(), "kindpatch-e2e-"))
	process.env.KINDPATCH_RUN_DIRECTORY = runDirectory

	return () => {
		previewServer?.close()
		rmSync(runDirectory, { recursive: true })
	}
}
