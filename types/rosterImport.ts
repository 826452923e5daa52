import type { TemporaryFile } from "../services/types"

export interface RosterUpload {
	source: { file: TemporaryFile } | { text: string }
	/** The class of the rows that name none. */
	classId: string | null
	/** The term of the classes that the import creates. */
	term: string
}
