import type { Page } from "@playwright/test"
import type { RequestBody } from "./support/ApiClient"
import type { School, TestUser } from "./support/School"
import { test as base, expect, type OpenApp } from "./support/fixtures"
import { openReviewQueue } from "./support/flows"
import { attachFile, PHOTO_PATH } from "./support/media"
import { getButton, pressButton, pressTab } from "./support/pageActions"

const TITLE = "Write a thank-you card"
/** An approval is held on the teacher's phone for 5 seconds, for Undo. */
const APPROVAL_TIMEOUT_MS = 20_000
const INSERT_UNRELEASED_MISSIONS = `
	INSERT INTO missions (id, value_id, title, instructions, points, proof_types, stage_order)
	SELECT gen_random_uuid(), id, 'Mission ' || stage, 'Do it.', 10, '{text}', stage
	FROM journey_values, generate_series(1, 30) AS stage`

async function createClassroom(school: School) {
	const schoolClass = await school.createClass()
	const teacher = await school.createUser("teacher", [schoolClass])
	const student = await school.createUser("student", [schoolClass])
	const value = await school.createValue()

	async function releaseMission(
		missionOverrides?: Partial<RequestBody<"/missions">>,
		releaseOverrides?: Partial<RequestBody<"/releases">>,
	) {
		const mission = await school.createMission(value, missionOverrides)
		return school.createRelease(teacher, mission, schoolClass, releaseOverrides)
	}

	return { schoolClass, teacher, student, value, releaseMission }
}

const test = base.extend<{ classroom: Awaited<ReturnType<typeof createClassroom>> }>({
	classroom: async ({ school }, provide) => provide(await createClassroom(school)),
})

function getMissionCard(page: Page) {
	return getButton(page, new RegExp(`^Kindness.*${TITLE}`))
}

async function openMission(page: Page) {
	await pressTab(page, "Missions")
	await getMissionCard(page).click()
}

/** Approves the only pending submission in the teacher's app, and waits for the server to have it. */
async function approveSubmission(openApp: OpenApp, teacher: TestUser) {
	const page = await openApp(teacher)
	await openReviewQueue(page)
	await pressButton(page, /Maya Okafor/)
	const response = page.waitForResponse(/\/review$/, { timeout: APPROVAL_TIMEOUT_MS })
	await pressButton(page, "Approve")
	await response
}

test("acceptance check 2: a mission that opens tomorrow is listed only from tomorrow", async ({
	school,
	classroom,
	openApp,
	server,
}) => {
	await school.createMission(classroom.value)
	const teacherPage = await openApp(classroom.teacher)
	await pressTab(teacherPage, "Missions")
	await pressButton(teacherPage, `Send ${TITLE}`)
	await teacherPage.getByText("Tomorrow", { exact: true }).click()
	await pressButton(teacherPage, "Send mission")
	await expect
		.poll(async () => (await classroom.teacher.api.send("get", "/releases")).items)
		.toHaveLength(1)
	const page = await openApp(classroom.student)
	await pressTab(page, "Missions")
	await expect(page.getByText("No missions right now")).toBeVisible()

	// The server's clock is real, so the release moves into the past instead.
	await server.executeSql("UPDATE releases SET opens_at = now()")

	await expect(getMissionCard(page)).toBeVisible()
	await expect(page.getByRole("tab", { name: "Available 1", selected: true })).toBeVisible()
})

test("acceptance check 3: text alone is blocked on a photo mission", async ({
	classroom,
	openApp,
}) => {
	await classroom.releaseMission({ proofTypes: ["photo"] })
	const page = await openApp(classroom.student)
	await openMission(page)

	await page.getByLabel("Add a note").fill("I made a card")
	await pressButton(page, "Send")

	await expect(page.getByRole("alert")).toHaveText("A photo is required")
	expect((await classroom.teacher.api.send("get", "/submissions")).totalCount).toBe(0)
})

test("acceptance check 4: an approval adds 20 points, moves the mission to Done and notifies", async ({
	school,
	classroom,
	openApp,
}) => {
	await school.createSubmission(classroom.student, await classroom.releaseMission({ points: 20 }))
	const page = await openApp(classroom.student)
	await pressTab(page, "Missions")
	await expect(page.getByRole("img", { name: "0 points", exact: true })).toBeVisible()

	await approveSubmission(openApp, classroom.teacher)
	await expect(page.getByText("You earned 20 points.")).toBeVisible()
	await pressButton(page, "Close")

	await expect(page.getByRole("img", { name: "20 points" })).toBeVisible()
	await pressTab(page, "Done 1")
	await expect(getMissionCard(page)).toContainText("Approved")
	await pressButton(page, /^Inbox/)
	await expect(getButton(page, /^(?!Notification).*You earned 20 points/)).toBeVisible()
})

test("acceptance check 5: resubmission is disabled after three redos", async ({
	school,
	classroom,
	openApp,
}) => {
	const release = await classroom.releaseMission()
	for (const feedback of ["Say who it was for", "Say why", "Still too short"]) {
		const submission = await school.createSubmission(classroom.student, release)
		await school.reviewSubmission(classroom.teacher, submission, { outcome: "redo", feedback })
	}
	const page = await openApp(classroom.student)

	await openMission(page)

	await expect(page.getByRole("heading", { name: "Attempt limit reached" })).toBeVisible()
	await expect(getButton(page, "Send again")).toBeDisabled()
})

test("acceptance check 6: a second approval unlocks the patch, with its date", async ({
	school,
	classroom,
	openApp,
}) => {
	await school.createPatch(classroom.value, { name: "Kind Heart", ruleMissionsApproved: 2 })
	const { student, teacher, releaseMission } = classroom
	await school.reviewSubmission(
		teacher,
		await school.createSubmission(student, await releaseMission()),
	)
	await school.createSubmission(student, await releaseMission({ title: "Help out" }))
	const page = await openApp(classroom.student)
	await pressButton(page, "Close")
	await pressTab(page, "Profile")
	await expect(page.getByRole("button", { name: "Kind Heart, locked, 1 more to go" })).toBeVisible()

	await approveSubmission(openApp, classroom.teacher)
	await expect(page.getByRole("heading", { name: "Kind Heart" })).toBeVisible()
	await pressButton(page, "Close")

	const { patches } = await classroom.student.api.send("get", "/me")
	const dateFormat = { month: "short", day: "numeric", timeZone: "UTC" } as const
	const awardDate = new Date(patches[0]!.awardedAt!).toLocaleDateString("en-US", dateFormat)
	await expect(page.getByRole("button", { name: `Kind Heart, earned ${awardDate}` })).toBeVisible()
})

test("acceptance check 7: approved work with sharing on appears on the mural", async ({
	school,
	classroom,
	openApp,
}) => {
	await classroom.releaseMission({ proofTypes: ["photo"] })
	const page = await openApp(classroom.student)
	await openMission(page)
	await attachFile(page, PHOTO_PATH)
	await expect(page.getByText("Photo added")).toBeVisible()
	await page.getByLabel("Add a note").fill("For the cook")
	await page.getByRole("switch", { name: "Share on mural" }).click()
	await pressButton(page, "Send")
	await expect(page.getByText("Mission sent!")).toBeVisible()

	await approveSubmission(openApp, classroom.teacher)

	const classmate = await school.createUser("student", [classroom.schoolClass], {
		name: "Theo Park",
	})
	const classmatePage = await openApp(classmate)
	await expect(classmatePage.getByText(TITLE)).toBeVisible()
	await expect(classmatePage.getByText("For the cook")).toBeVisible()
})

test("a mission due on 10 March in São Paulo shows 10 March there", async ({
	classroom,
	openApp,
}) => {
	// In UTC this instant is on 11 March.
	const dueAt = `${new Date().getFullYear() + 1}-03-10T23:59:59-03:00`
	await classroom.releaseMission({}, { dueAt })
	const page = await openApp(classroom.student, { timezoneId: "America/Sao_Paulo" })

	await pressTab(page, "Missions")

	await expect(getMissionCard(page)).toContainText("Due Mar 10")
})

test("the journey scrolls past 12 values of 30 missions to the next mission", async ({
	school,
	server,
	classroom,
	openApp,
}) => {
	for (let order = 1; order < 12; order++)
		await school.createValue({ name: `Value ${order}`, order })
	await server.executeSql(INSERT_UNRELEASED_MISSIONS)
	const lastValue = await school.createValue({ name: "Wonder", order: 12 })
	await classroom.releaseMission({ valueId: lastValue.id })
	const page = await openApp(classroom.student)

	await pressTab(page, "Journey")

	await expect(getButton(page, /thank-you card, up next/)).toBeInViewport()
})
