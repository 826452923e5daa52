/** Runs a tool of the server's virtual environment that needs PostgreSQL, such as pytest. */

import {
	DATABASE_URL,
	PYTHON_PATH,
	requireDatabaseServer,
	runOrExit,
	SERVER_DIRECTORY,
} from "./environment"

requireDatabaseServer()
runOrExit(PYTHON_PATH, ["-m", ...process.argv.slice(2)], {
	cwd: SERVER_DIRECTORY,
	env: { DATABASE_URL },
})
