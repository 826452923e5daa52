import type { Page } from "@playwright/test"
import { fillField, pressButtons, respondWith } from "../actions"
import type { Backend, Scenario } from "../scenario"

async function enterInviteCode(page: Page, code: string): Promise<void> {
	await pressButtons(page, "I have an invite code")
	await fillField(page, "Invite code", code)
	await pressButtons(page, "Continue")
}

function getInviteCode({ server }: Backend): Promise<string> {
	return server.executeSql("SELECT code FROM invites WHERE name LIKE 'Olivia%'")
}

async function openInviteAccountForm(page: Page, backend: Backend): Promise<void> {
	await enterInviteCode(page, await getInviteCode(backend))
	await page.getByLabel("Choose a password").waitFor()
}

export const signedOutScenarios: Scenario[] = [
	{ name: "sign-in" },
	{
		name: "sign-in-refused",
		async open(page) {
			await fillField(page, "E-mail", "nobody@school.example")
			await fillField(page, "Password", "a wrong password")
			await pressButtons(page, "Sign in")
			await page.getByRole("alert").waitFor()
		},
	},
	{ name: "sign-in-invalid", open: (page) => pressButtons(page, "Sign in") },
	{
		name: "sign-in-expired",
		user: "maya",
		async open(page) {
			await respondWith(page, "**/me", 401, { code: "unauthorized", message: "Sign in again." })
			await page.reload()
			await page.getByText("Please sign in again").waitFor()
		},
	},
	{
		name: "recovery",
		user: "maya",
		async open(page) {
			await respondWith(page, "**/posts?*", 200, { items: [null] })
			await page.reload()
			await page.getByRole("button", { name: "Start again" }).waitFor()
		},
	},
	{ name: "invite-code", open: (page) => pressButtons(page, "I have an invite code") },
	{ name: "invite-code-refused", open: (page) => enterInviteCode(page, "ABCD-EFGH-JKMN") },
	{ name: "invite-account", states: ["long"], open: openInviteAccountForm },
	{
		name: "invite-link-dialog",
		user: "maya",
		states: ["long"],
		async open(page, backend) {
			const link = `kindpatch://invite/${await getInviteCode(backend)}`
			await page.goto(`${page.url()}&${new URLSearchParams({ link })}`)
			await page.getByRole("dialog").waitFor()
		},
	},
	{ name: "reset-password", open: (page) => pressButtons(page, "Forgot your password?") },
	{
		name: "reset-password-refused",
		async open(page) {
			await pressButtons(page, "Forgot your password?")
			await fillField(page, "Your e-mail", "maya@school.example")
			await pressButtons(page, "Send me a code")
			await fillField(page, "Reset code", "ABCD-EFGH-JKMN")
			await fillField(page, "New password", "a new password")
			await pressButtons(page, "Save and sign in")
			await page.getByRole("alert").waitFor()
		},
	},
]
