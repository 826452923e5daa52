import type { Page } from "@playwright/test"
import { openFromTab, pressButtons, pressTab } from "../actions"
import type { Scenario } from "../scenario"

const LIST_STATES: Scenario["states"] = ["loading", "empty", "error", "long"]
const OPEN_CLASS = ["Admin", "Classes", "Class 5A"] as const
const OPEN_USER = ["Admin", "Users", "Alice"] as const

const CLASS_LIST = `name,email,role,class
Nina Costa,nina@school.example,student,Class 6A
Oscar Lind,,student,Class 6A
Maya Okafor,maya@school.example,student,Class 5A
Ivy Chen,ivy@school.example,student,Class 6A
Petra Horak,not an address,teacher,Class 6A`

async function pasteClassList(page: Page): Promise<void> {
	await openFromTab("Admin", "Import a class list")(page)
	await pressTab(page, "Paste")
	await page.getByRole("textbox", { name: /^Rows/ }).fill(CLASS_LIST)
}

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
			server.executeSql(`TRUNCATE journey_values, lessons CASCADE;
				UPDATE users SET erasure_requested_at = now() WHERE email = 'zoe@school.example'`),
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
	{ name: "admin-class-add-sheet", open: openFromTab(...OPEN_CLASS, "Add people") },
	{ name: "admin-class-member-sheet", open: openFromTab(...OPEN_CLASS, /Alice/) },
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
	{ name: "admin-user-form", open: openFromTab(...OPEN_USER, "Edit user") },
	{ name: "admin-user-erase-dialog", states: ["long"], open: openFromTab(...OPEN_USER, "Erase") },
	{
		name: "admin-invites",
		states: [...LIST_STATES, "archived"],
		requestPattern: /^\/invites$/,
		open: openFromTab("Admin", "Invites"),
	},
	{
		name: "admin-invite",
		states: ["archived", "long"],
		open: openFromTab("Admin", "Invites", /Olivia/),
	},
	{ name: "admin-invite-form", open: openFromTab("Admin", "Invites", "Invite someone") },
	{ name: "admin-import", open: openFromTab("Admin", "Import a class list") },
	{ name: "admin-import-paste", open: pasteClassList },
	{
		name: "admin-import-preview",
		async open(page) {
			await pasteClassList(page)
			await pressButtons(page, "Preview")
			await page.getByText("Nothing is saved yet").waitFor()
		},
	},
	{
		name: "admin-import-result",
		changeData: ({ server }) => server.executeSql("DELETE FROM invites"),
		async open(page) {
			await pasteClassList(page)
			await pressButtons(page, "Preview", /^Import \d/)
			await page.getByRole("button", { name: "Done" }).waitFor()
		},
	},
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
