import type { Schemas } from "../../../types/records"
import { addInvite } from "../inviteRecords"
import { defineRoute, FakeRefusal } from "../route"
import { addClass, type FakeState } from "../state"

type ImportedRow = Schemas["ImportedRow"]

function planRows(state: FakeState, text: string, defaultClassName?: string): ImportedRow[] {
	const lines = text.trim().split("\n").slice(1)
	return lines.map((line, index) => {
		const [name = "", email = "", className = defaultClassName] = line.split(/[,\t]/)
		const isKnown = [...state.users, ...state.invites].some((person) =>
			email ? person.email === email : person.name === name,
		)
		const row = { lineNumber: index + 2, name, email: email || null, role: "student" as const }
		if (!className) return { ...row, className: null, outcome: "error", message: "No class" }
		return { ...row, className, outcome: isKnown ? "unchanged" : "invite", message: null }
	})
}

/** Reads pasted students only: a header, then name, e-mail and class on each line. */
export const ROSTER_IMPORT_ROUTES = [
	defineRoute("post", "/invites/import", ({ state, body }) => {
		const [text] = body.getAll("file")
		if (typeof text !== "string") {
			throw new FakeRefusal(422, "unreadable_file", "Paste the list instead of choosing a file")
		}
		const dryRun = body.getAll("dryRun")[0] === "true"
		const defaultClass = state.classes.find(({ id }) => id === body.getAll("classId")[0])
		const rows = planRows(state, text, defaultClass?.name)
		const newRows = rows.filter(({ outcome }) => outcome === "invite")

		const classes = [...new Set(newRows.map(({ className }) => String(className)))].map((name) => {
			const existingClass = state.classes.find((schoolClass) => schoolClass.name === name)
			const term = String(body.getAll("term")[0])
			const id = existingClass?.id ?? (dryRun ? null : addClass(state, { name, term }).id)
			const classRows = newRows.filter(({ className }) => className === name)
			for (const row of dryRun ? [] : classRows) {
				addInvite(state, { name: row.name, email: row.email, classId: id })
			}
			return { id, name, isNew: !existingClass, inviteCount: classRows.length }
		})

		const counts = { invite: 0, enroll: 0, unchanged: 0, skip: 0, error: 0 }
		for (const { outcome } of rows) counts[outcome] += 1
		return { dryRun, rows, classes, counts }
	}),
]
