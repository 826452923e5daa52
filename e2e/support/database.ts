import { execFile } from "node:child_process"
import { randomUUID } from "node:crypto"
import { promisify } from "node:util"
import { DATABASE_URL } from "../../dev/scripts/environment"

/** Values for psql variables. `:'name'` in a statement becomes the quoted value. */
export type SqlVariables = Record<string, string | number | boolean>

export const runProgram = promisify(execFile)

// Foreign keys are checked at the end of the one statement, so the order of the tables is free.
const DELETE_ALL_ROWS = `
	SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM public.%1$I)', tablename), ', ') || ' SELECT'
	FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'alembic_version' \\gexec`

function getDatabaseUrl(databaseName: string): string {
	const url = new URL(DATABASE_URL)
	url.pathname = databaseName
	return url.href
}

/** Runs `script` and returns its unformatted output. */
export async function runSql(
	databaseUrl: string,
	script: string,
	variables: SqlVariables = {},
): Promise<string> {
	const assignments = Object.entries({ ...variables, ON_ERROR_STOP: 1 }).map(
		([name, value]) => `--set=${name}=${value}`,
	)
	const flags = ["--no-psqlrc", "--quiet", "--no-align", "--tuples-only"]
	const result = runProgram("psql", [...flags, ...assignments, databaseUrl])
	result.child.stdin?.end(script)
	return (await result).stdout.trim()
}

export async function createDatabase(): Promise<string> {
	const name = `kindpatch_e2e_${randomUUID().replaceAll("-", "")}`
	await runSql(
		getDatabaseUrl("postgres"),
		`CREATE DATABASE :"name"; ALTER DATABASE :"name" SET synchronous_commit = off`,
		{ name },
	)
	return getDatabaseUrl(name)
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
	const name = new URL(databaseUrl).pathname.slice(1)
	await runSql(getDatabaseUrl("postgres"), `DROP DATABASE :"name" WITH (FORCE)`, { name })
}

export async function deleteAllRows(databaseUrl: string): Promise<void> {
	await runSql(databaseUrl, DELETE_ALL_ROWS)
}

export async function dumpRows(databaseUrl: string, filePath: string): Promise<void> {
	await runProgram("pg_dump", [
		"--data-only",
		"--exclude-table=alembic_version",
		`--file=${filePath}`,
		databaseUrl,
	])
}

export async function loadRows(databaseUrl: string, filePath: string): Promise<void> {
	await runSql(databaseUrl, "BEGIN;\n\\include :filePath\nCOMMIT;", { filePath })
}
