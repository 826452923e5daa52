import type { Page } from "@playwright/test"
import { fillField, openFromTab, pressButtons, pressTab } from "../actions"
import type { Backend, Scenario } from "../scenario"

const OPEN_INVITE = ["Admin", "Invites", /Olivia/] as const

const ROSTER_TEXT = `name,email,role,class
Nina Costa,nina@school.example,student,Class 6A
Oscar Lind,,student,Class 6A
Maya Okafor,maya@school.example,student,Class 5A
Ivy Chen,ivy@school.example,student,Class 6A
Petra Horak,not an address,teacher,Class 6A`

function varyInviteStates({ server }: Backend): Promise<string> {
	return server.executeSql(`
		UPDATE invites SET mail_status = 'failed' WHERE name LIKE 'Olivia%';
		UPDATE invites SET expires_at = now() - interval '2 days' WHERE name LIKE 'Mateo%';
		UPDATE invites SET revoked_at = now() WHERE name LIKE 'Yara%'`)
}

function pasteRoster(text: string, ...buttonNames: (string | RegExp)[]) {
	return async (page: Page): Promise<void> => {
		await openFromTab("Admin", "Import a class list")(page)
		await pressTab(page, "Paste")
		await fillField(page, "Rows from your spreadsheet", text)
		await pressButtons(page, ...buttonNames)
	}
}

const scenarios: Scenario[] = [
	{
		name: "admin-invites",
		states: ["loading", "empty", "error", "archived", "long"],
		requestPattern: /^\/invites$/,
		open: openFromTab("Admin", "Invites"),
	},
	{
		name: "admin-invites-mail-failed",
		changeData: varyInviteStates,
		open: openFromTab("Admin", "Invites"),
	},
	{ name: "admin-invite", states: ["archived", "long"], open: openFromTab(...OPEN_INVITE) },
	{ name: "admin-invite-renew-dialog", open: openFromTab(...OPEN_INVITE, "Renew") },
	{ name: "admin-invite-revoke-dialog", open: openFromTab(...OPEN_INVITE, "Revoke") },
	{
		name: "admin-invite-mail-failed",
		changeData: varyInviteStates,
		open: openFromTab(...OPEN_INVITE),
	},
	{
		name: "admin-invite-expired",
		changeData: varyInviteStates,
		open: openFromTab("Admin", "Invites", /Mateo/),
	},
	{
		name: "admin-invite-revoked",
		changeData: varyInviteStates,
		async open(page) {
			await openFromTab("Admin", "Invites")(page)
			await page.getByRole("radio", { name: "Revoked" }).click()
			await pressButtons(page, /Yara/)
		},
	},
	{
		name: "admin-invite-form",
		states: ["archived"],
		open: openFromTab("Admin", "Invites", "Invite someone"),
	},
	{ name: "admin-import", open: openFromTab("Admin", "Import a class list") },
	{ name: "admin-import-paste", open: pasteRoster(ROSTER_TEXT) },
	{ name: "admin-import-preview", open: pasteRoster(ROSTER_TEXT, "Preview") },
	{
		name: "admin-import-unchanged",
		open: pasteRoster("name,email,class\nMaya Okafor,maya@school.example,Class 5A", "Preview"),
	},
	{
		name: "admin-import-result",
		changeData: ({ server }) => server.executeSql("DELETE FROM invites"),
		async open(page) {
			await pasteRoster(ROSTER_TEXT, "Preview", /^Import \d/)(page)
			await page.getByRole("button", { name: "Done" }).waitFor()
		},
	},
]

export const inviteAdminScenarios = scenarios.map((scenario): Scenario => ({
	...scenario,
	user: "grace",
}))
