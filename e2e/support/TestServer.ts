import { spawn, type ChildProcess } from "node:child_process"
import { randomBytes } from "node:crypto"
import { once } from "node:events"
import { existsSync } from "node:fs"
import { cp, mkdir, mkdtemp, readdir, rename, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { KINDPATCH_MODULE, PYTHON_PATH, ROOT_DIRECTORY } from "../../dev/scripts/environment"
import { LOOPBACK_ADDRESS, probePort, waitForUrl } from "../../dev/scripts/network"
import {
	createDatabase,
	deleteAllRows,
	dropDatabase,
	dumpRows,
	loadRows,
	runProgram,
	runSql,
	type SqlVariables,
} from "./database"

const STARTUP_TIMEOUT_MS = 60_000

/** A real `kindpatch serve` process with a temporary database and media directory. */
export class TestServer {
	readonly url: string
	/** What the process has logged since the last `reset`. */
	log = ""
	private readonly environment: NodeJS.ProcessEnv
	private process?: ChildProcess

	private constructor(
		private readonly port: number,
		private readonly databaseUrl: string,
		private readonly mediaDirectory: string,
		corsOrigin: string,
	) {
		this.url = `http://${LOOPBACK_ADDRESS}:${port}`
		this.environment = {
			...process.env,
			DATABASE_URL: databaseUrl,
			JWT_SECRET: randomBytes(32).toString("hex"),
			MEDIA_DIRECTORY: mediaDirectory,
			PUBLIC_URL: this.url,
			CORS_ORIGINS: corsOrigin,
			REDIS_URL: "",
			SMTP_URL: "",
		}
	}

	static async create(corsOrigin = ""): Promise<TestServer> {
		const mediaDirectory = await mkdtemp(path.join(tmpdir(), "kindpatch-media-"))
		const databaseUrl = await createDatabase()
		const server = new TestServer(await probePort(0), databaseUrl, mediaDirectory, corsOrigin)
		try {
			await server.runCommand("migrate")
			await server.start()
		} catch (error) {
			await server.dispose()
			throw error
		}
		return server
	}

	/** Starts the process, unless it is running, and resolves when it answers requests. */
	async start(): Promise<void> {
		if (this.process) return
		this.process = spawn(PYTHON_PATH, [...KINDPATCH_MODULE, "serve", `--port=${this.port}`], {
			env: this.environment,
		})
		this.process.stdout?.on("data", (chunk) => (this.log += chunk))
		this.process.stderr?.on("data", (chunk) => (this.log += chunk))
		this.process.on("exit", () => (this.process = undefined))
		await waitForUrl(`${this.url}/health`, AbortSignal.timeout(STARTUP_TIMEOUT_MS)).catch(() => {
			throw new Error(`The server did not start in ${STARTUP_TIMEOUT_MS} ms:\n${this.log}`)
		})
	}

	async stop(): Promise<void> {
		if (!this.process) return
		this.process.kill()
		await once(this.process, "exit")
	}

	/** Empties the database and the media directory, and starts the process if it is stopped. */
	async reset(): Promise<void> {
		await deleteAllRows(this.databaseUrl)
		for (const name of await readdir(this.mediaDirectory)) {
			await rm(path.join(this.mediaDirectory, name), { recursive: true, force: true })
		}
		this.log = ""
		await this.start()
	}

	async dispose(): Promise<void> {
		await this.stop()
		await dropDatabase(this.databaseUrl)
		await rm(this.mediaDirectory, { recursive: true })
	}

	/** Runs `kindpatch` with `args` and returns the last line of its output. */
	async runCommand(...args: string[]): Promise<string> {
		const { stdout } = await runProgram(PYTHON_PATH, [...KINDPATCH_MODULE, ...args], {
			env: this.environment,
		})
		return stdout.trimEnd().split("\n").at(-1) ?? ""
	}

	/** Returns one line for each result row, with `|` between columns. */
	executeSql(script: string, variables?: SqlVariables): Promise<string> {
		return runSql(this.databaseUrl, script, variables)
	}

	/** Loads the demo school into the empty database. Later calls of a run load a snapshot. */
	async loadDemoSchool(): Promise<void> {
		const runDirectory = process.env.KINDPATCH_RUN_DIRECTORY
		const snapshotDirectory = runDirectory && path.join(runDirectory, "demo-school")
		if (snapshotDirectory && existsSync(snapshotDirectory)) {
			await cp(path.join(snapshotDirectory, "media"), this.mediaDirectory, { recursive: true })
			await loadRows(this.databaseUrl, path.join(snapshotDirectory, "rows.sql"))
			return
		}
		await runProgram(PYTHON_PATH, ["-m", "dev.demo_school"], {
			cwd: ROOT_DIRECTORY,
			env: this.environment,
		})
		if (snapshotDirectory) await this.saveSnapshot(snapshotDirectory)
	}

	/** The rename is atomic, so another worker never reads a partial snapshot. */
	private async saveSnapshot(snapshotDirectory: string): Promise<void> {
		const stagingDirectory = `${snapshotDirectory}-${process.pid}`
		await mkdir(stagingDirectory)
		await dumpRows(this.databaseUrl, path.join(stagingDirectory, "rows.sql"))
		await cp(this.mediaDirectory, path.join(stagingDirectory, "media"), { recursive: true })
		await rename(stagingDirectory, snapshotDirectory).catch((error) => {
			if (!existsSync(snapshotDirectory)) throw error
		})
	}
}
