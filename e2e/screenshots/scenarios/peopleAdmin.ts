import { fillField, openFromTab } from "../actions"
import type { Scenario } from "../scenario"

const LIST_STATES: Scenario["states"] = ["loading", "empty", "error", "long"]
const OPEN_CLASS = ["Admin", "Classes", "Class 5A"] as const
const OPEN_USER = ["Admin", "Users", "Alice"] as const

const REQUEST_ERASURE = `
	UPDATE users SET erasure_requested_at = now(), deactivated_at = now()
	WHERE email = 'zoe@school.example'`

const ADD_AUDIT_ENTRIES = `
	INSERT INTO audit_entries (id, staff_id, subject_id, class_id, action)
	SELECT gen_random_uuid(), staff.id, subject.id, class_id, action
	FROM users staff, users subject JOIN class_members ON user_id = subject.id,
		unnest(ARRAY['post_hidden', 'password_reset_issued', 'student_unmuted']) action
	WHERE staff.role = 'teacher' AND subject.email = 'felix@school.example'`

const scenarios: Scenario[] = [
	{
		name: "admin",
		states: ["loading", "error", "offline"],
		requestPattern: /^\/school\/summary/,
	},
	{
		name: "admin-setup",
		changeData: ({ server }) =>
			server.executeSql(`TRUNCATE journey_values, classes CASCADE; ${REQUEST_ERASURE}`),
	},
	{
		name: "admin-classes",
		states: LIST_STATES,
		requestPattern: /^\/classes$/,
		open: openFromTab("Admin", "Classes"),
	},
	{
		name: "admin-class",
		states: [...LIST_STATES, "archived"],
		requestPattern: /^\/classes\/[^/]+$/,
		open: openFromTab(...OPEN_CLASS),
	},
	{
		name: "admin-class-form",
		states: ["archived"],
		open: openFromTab(...OPEN_CLASS, "Edit class"),
	},
	{ name: "admin-class-archive-dialog", open: openFromTab(...OPEN_CLASS, "Edit class", "Archive") },
	{
		name: "admin-class-in-use",
		open: openFromTab(...OPEN_CLASS, "Edit class", "Delete class", /^Delete$/),
	},
	{ name: "admin-class-add-sheet", open: openFromTab(...OPEN_CLASS, "Add people") },
	{ name: "admin-class-member-sheet", open: openFromTab(...OPEN_CLASS, /Alice/) },
	{
		name: "admin-class-move-sheet",
		states: ["long"],
		open: openFromTab(...OPEN_CLASS, /Alice/, "Move to"),
	},
	{ name: "admin-class-remove-dialog", open: openFromTab(...OPEN_CLASS, /Alice/, "Remove from") },
	{
		name: "admin-class-member-picker",
		states: ["long"],
		open: openFromTab(...OPEN_CLASS, "Add people", "Add someone"),
	},
	{
		name: "admin-users",
		states: LIST_STATES,
		requestPattern: /^\/users$/,
		open: openFromTab("Admin", "Users"),
	},
	{ name: "admin-user", states: ["long"], open: openFromTab(...OPEN_USER) },
	{
		name: "admin-users-no-match",
		async open(page) {
			await openFromTab("Admin", "Users")(page)
			await fillField(page, "Search by name or e-mail", "Quentin")
			await page.getByText("Nothing matches").waitFor()
		},
	},
	{
		name: "admin-user-erasure-request",
		changeData: ({ server }) => server.executeSql(REQUEST_ERASURE),
		open: openFromTab("Admin", /1 erasure request/, /Zoe/),
	},
	{
		name: "admin-user-form",
		async open(page) {
			await openFromTab(...OPEN_USER, "Edit user", "Role:")(page)
			await page.getByRole("radio", { name: "Teacher" }).click()
		},
	},
	{ name: "admin-user-in-use", open: openFromTab(...OPEN_USER, "Delete user", /^Delete$/) },
	{ name: "admin-user-export-dialog", open: openFromTab(...OPEN_USER, "Export") },
	{ name: "admin-user-deactivate-dialog", open: openFromTab(...OPEN_USER, "Deactivate") },
	{ name: "admin-user-erase-dialog", states: ["long"], open: openFromTab(...OPEN_USER, "Erase") },
	{
		name: "admin-reports",
		states: [...LIST_STATES, "archived"],
		requestPattern: /^\/content-reports/,
		open: openFromTab("Admin", "Reports"),
	},
	{
		name: "admin-audit-log",
		states: LIST_STATES,
		requestPattern: /^\/audit-entries/,
		changeData: ({ server }) => server.executeSql(ADD_AUDIT_ENTRIES),
		open: openFromTab("Admin", "Audit log"),
	},
]

export const peopleAdminScenarios = scenarios.map((scenario): Scenario => ({
	...scenario,
	user: "grace",
}))
