import type { Page } from "@playwright/test"
import { expect, test } from "./support/fixtures"
import { acceptInvite } from "./support/flows"
import { attachFile, PHOTO_PATH } from "./support/media"
import { chooseOption, fillFields, pressButton, pressTab } from "./support/pageActions"

const MISSION_TITLE = "Write a thank-you card"
const CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/

/** Saves the open form, and goes back from the screen that follows it to the Admin tab. */
async function saveAndGoBack(page: Page, savedMessage: string): Promise<void> {
	await pressButton(page, "Save")
	await expect(page.getByRole("status")).toContainText(savedMessage)
	await expect(page.getByRole("button", { name: "Save", exact: true })).toBeHidden()
	await pressButton(page, "Back")
}

async function createInvite(page: Page, role: "Teacher" | "Student"): Promise<string> {
	await pressButton(page, "Invite someone")
	await pressTab(page, role)
	await fillFields(page, { "E-mail": `${role.toLowerCase()}@school.example` })
	await chooseOption(page, "Class", "Class 5A")
	await pressButton(page, "Create invite")
	await expect(page.getByRole("button", { name: "Share invite" })).toBeVisible()
	const code = await page.getByText(CODE_PATTERN).filter({ visible: true }).innerText()
	await pressButton(page, "Back")
	return code
}

test("the mission loop runs from an empty server", async ({ server, openApp }) => {
	test.slow()
	const firstCode = await server.runCommand("invite-coordinator", "grace@school.example")
	const coordinator = await acceptInvite(await openApp(), firstCode, "Grace Bell")

	await test.step("the coordinator creates a class, a value, a mission and a patch", async () => {
		await pressButton(coordinator, /^Create a class/)
		await fillFields(coordinator, { Name: "Class 5A", "Term (optional)": "Spring" })
		await saveAndGoBack(coordinator, "Class 5A was saved")

		await pressButton(coordinator, /^Values/)
		await pressButton(coordinator, "New value")
		await fillFields(coordinator, { Name: "Kindness" })
		await saveAndGoBack(coordinator, "Value saved")

		await pressButton(coordinator, /^Missions/)
		await pressButton(coordinator, "New mission")
		await chooseOption(coordinator, "Value", "Kindness")
		await fillFields(coordinator, { Title: MISSION_TITLE, Instructions: "Make one.", Points: "20" })
		await saveAndGoBack(coordinator, "Mission saved")

		await pressButton(coordinator, /^Patches/)
		await pressButton(coordinator, "New patch")
		await chooseOption(coordinator, "Value", "Kindness")
		await fillFields(coordinator, { Name: "Kind Heart", "Approved missions needed": "1" })
		await saveAndGoBack(coordinator, "Patch saved")
	})

	await pressButton(coordinator, /^Invites/)
	const teacherCode = await createInvite(coordinator, "Teacher")
	const studentCode = await createInvite(coordinator, "Student")
	const teacher = await acceptInvite(await openApp(), teacherCode, "Helena Rocha")
	const student = await acceptInvite(await openApp(), studentCode, "Maya Okafor")

	await test.step("the teacher sends the mission", async () => {
		await pressTab(teacher, "Missions")
		await pressButton(teacher, `Send ${MISSION_TITLE}`)
		await pressButton(teacher, "Send mission")
	})

	await test.step("the student submits a photo to share on the mural", async () => {
		await pressButton(student, /You have a new mission/)
		await attachFile(student, PHOTO_PATH)
		await expect(student.getByText("Photo added")).toBeVisible()
		await student.getByRole("switch", { name: /Share on mural/ }).click()
		await pressButton(student, "Send")
		await expect(student.getByRole("button", { name: "Take it back" })).toBeVisible()
		await pressButton(student, "Back")
	})

	await test.step("the teacher approves", async () => {
		await pressButton(teacher, `1 to review for ${MISSION_TITLE}`)
		await pressButton(teacher, "Approve")
	})

	await test.step("without reloading, the student sees the result", async () => {
		await expect(student.getByText("New patch")).toBeVisible()
		await pressButton(student, "See my journey")
		await pressTab(student, "Profile")
		await expect(student.getByLabel("Points: 20")).toBeVisible()
		await expect(student.getByLabel(/^Kind Heart, earned/).filter({ visible: true })).toBeVisible()
		await pressTab(student, "Mural")
		await expect(student.getByRole("article")).toContainText(`Mission done: ${MISSION_TITLE}`)
		await pressButton(student, /^Inbox/)
		await expect(student.getByText("Well done! You earned 20 points").first()).toBeVisible()
	})
})
