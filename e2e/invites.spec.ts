import { readFile } from "node:fs/promises"
import { expect, test } from "./support/fixtures"
import { acceptInvite } from "./support/flows"
import { chooseOption, pressButton, trackTaps } from "./support/pageActions"

const STUDENT_COUNT = 700
const CLASS_COUNT = 24
const MAX_TAP_COUNT = 10
/** Choosing the file in the system's picker and confirming the print dialog are one tap each. */
const SYSTEM_TAP_COUNT = 2
const INVITE_CODE_PATTERN = /\b[2-9A-Z]{4}-[2-9A-Z]{4}-[2-9A-Z]{4}\b/

function createRosterCsv(): Buffer {
	const rows = Array.from(
		{ length: STUDENT_COUNT },
		(_, index) => `Student ${index + 1},Class ${(index % CLASS_COUNT) + 1}`,
	)
	return Buffer.from(["Name,Class", ...rows].join("\n"))
}

test("acceptance check 1: an invited student lands on the empty class mural", async ({
	school,
	openApp,
}) => {
	await school.createClass({ name: "Class A" })
	const coordinatorPage = await openApp(await school.getCoordinator())
	await pressButton(coordinatorPage, /^Users/)
	await pressButton(coordinatorPage, "Invite someone")
	await coordinatorPage.getByLabel("E-mail", { exact: true }).fill("noor@school.example")
	await chooseOption(coordinatorPage, "Class", "Class A")
	await pressButton(coordinatorPage, "Create invite")
	const code = await coordinatorPage.getByText(INVITE_CODE_PATTERN).innerText()

	const studentPage = await acceptInvite(await openApp(), code.toLowerCase(), "Noor Haddad")

	await expect(studentPage.getByText("No posts yet — start the conversation.")).toBeVisible()
	await expect(studentPage.getByText("Class A · Spring")).toBeVisible()
})

test("an invite link opens the sign-up form with the invitee's name", async ({
	school,
	openApp,
}) => {
	const { id: classId } = await school.createClass()
	const { api } = await school.getCoordinator()
	const body = { name: "Noor Haddad", role: "student", classId } as const
	const { code, email } = await api.send("post", "/invites", { body })

	const page = await openApp(undefined, { query: { link: `kindpatch://invite/${code}` } })

	await expect(page.getByLabel("Your name")).toHaveValue("Noor Haddad")
	await expect(page.getByText(email)).toBeVisible()
})

test("an expired invite link says so", async ({ school, server, openApp }) => {
	const { api } = await school.getCoordinator()
	const body = { email: "noor@school.example", role: "teacher" } as const
	const { code } = await api.send("post", "/invites", { body })
	await server.executeSql("UPDATE invites SET expires_at = now() - interval '1 day'")

	const page = await openApp(undefined, { query: { link: `kindpatch://invite/${code}` } })

	await expect(page.getByText("expired invite")).toBeVisible()
	await expect(page.getByLabel("Invite code", { exact: true })).toHaveValue(code)
})

test("700 students in 24 classes, and one class's cards, take at most 10 taps", async ({
	school,
	openApp,
}) => {
	const coordinator = await school.getCoordinator()
	const page = await openApp(coordinator)
	const getTapCount = await trackTaps(page)

	await pressButton(page, /^Import a class list/)
	const fileChooser = page.waitForEvent("filechooser")
	await pressButton(page, "Choose a file")
	await (
		await fileChooser
	).setFiles({ name: "school.csv", mimeType: "text/csv", buffer: createRosterCsv() })
	await expect(page.getByText("24 classes will be created")).toBeVisible()
	await pressButton(page, "Import 700 people")
	const download = page.waitForEvent("download")
	await pressButton(page, "Print cards for Class 1")
	const cardsHtml = await readFile(await (await download).path(), "utf8")

	expect(await coordinator.api.send("get", "/school/summary")).toMatchObject({
		activeClassCount: CLASS_COUNT,
		openInviteCount: STUDENT_COUNT,
	})
	const printedCodes = new Set(cardsHtml.match(new RegExp(INVITE_CODE_PATTERN, "g")))
	expect(printedCodes.size).toBe(Math.ceil(STUDENT_COUNT / CLASS_COUNT))
	expect(getTapCount() + SYSTEM_TAP_COUNT).toBeLessThanOrEqual(MAX_TAP_COUNT)
})
