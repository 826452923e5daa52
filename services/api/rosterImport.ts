import type { Schemas } from "../../types/records"
import type { RosterUpload } from "../../types/rosterImport"
import type { FileStore } from "../types"
import type { ApiClient } from "./client"
import { sendForm } from "./uploads"

/** With `dryRun`, the server reports each row's outcome and changes nothing. */
export async function sendRoster(
	api: ApiClient,
	files: FileStore,
	{ source, classId, term }: RosterUpload,
	{ dryRun }: { dryRun: boolean },
): Promise<Schemas["ImportResult"]> {
	const body = new FormData()
	body.append("dryRun", String(dryRun))
	body.append("term", term)
	if (classId) body.append("classId", classId)
	if ("text" in source) body.append("file", source.text)
	else await files.appendToForm(body, source.file)
	return sendForm((options) => api.request("post", "/invites/import", { body, ...options }))
}
