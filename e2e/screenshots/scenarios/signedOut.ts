import type { Page } from "@playwright/test"
import { pressButtons } from "../actions"
import type { Backend, Scenario } from "../scenario"

async function enterInviteCode(page: Page, code: string): Promise<void> {
	await pressButtons(page, "I have an invite code")
	await page.getByLabel("Invite code", { exact: true }).fill(code)
	await pressButtons(page, "Continue")
}

async function openInviteAccountForm(page: Page, { server }: Backend): Promise<void> {
	await enterInviteCode(
		page,
		await server.executeSql("SELECT code FROM invites WHERE name LIKE 'Olivia%'"),
	)
	await page.getByLabel("Choose a password").waitFor()
}

export const signedOutScenarios: Scenario[] = [
	{ name: "sign-in" },
	{
		name: "sign-in-refused",
		async open(page) {
			await page.getByLabel("E-mail", { exact: true }).fill("nobody@school.example")
			await page.getByLabel("Password", { exact: true }).fill("a wrong password")
			await pressButtons(page, "Sign in")
			await page.getByRole("alert").waitFor()
		},
	},
	{ name: "invite-code", open: (page) => pressButtons(page, "I have an invite code") },
	{ name: "invite-code-refused", open: (page) => enterInviteCode(page, "ABCD-EFGH-JKMN") },
	{ name: "invite-account", states: ["long"], open: openInviteAccountForm },
	{ name: "reset-password", open: (page) => pressButtons(page, "Forgot your password?") },
]
