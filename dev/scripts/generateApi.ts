/** Writes server/openapi.json and types/api.ts. With `--check`, fails if either is out of date. */

import { execFileSync } from "node:child_process"
import { readFileSync, writeFileSync } from "node:fs"
import path from "node:path"
import { parseArgs } from "node:util"
import {
	exitWithMessage,
	KINDPATCH_MODULE,
	PYTHON_PATH,
	requireServerPackages,
	ROOT_DIRECTORY,
	runOrExit,
} from "./environment"

const DOCUMENT_PATH = path.join(ROOT_DIRECTORY, "server/openapi.json")

const { values } = parseArgs({ options: { check: { type: "boolean" } } })

requireServerPackages()
const document = execFileSync(PYTHON_PATH, [...KINDPATCH_MODULE, "export-openapi"], {
	maxBuffer: Infinity,
})
if (!values.check) {
	writeFileSync(DOCUMENT_PATH, document)
} else if (!document.equals(readFileSync(DOCUMENT_PATH))) {
	exitWithMessage("server/openapi.json is out of date: run `npm run generate:api`.")
}
runOrExit("node_modules/.bin/openapi-typescript", [
	DOCUMENT_PATH,
	"--default-non-nullable=false",
	"--output=types/api.ts",
	...(values.check ? ["--check"] : []),
])
