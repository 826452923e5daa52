import type { Page } from "@playwright/test"
import type { RequestBody } from "./support/ApiClient"
import { test as base, expect } from "./support/fixtures"
import { attachFile, PHOTO_PATH } from "./support/media"
import type { School } from "./support/School"

const TITLE = "Write a thank-you card"
const DAY_MS = 86_400_000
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

	async function approveOldestSubmission() {
		const query = { status: "submitted" } as const
		const { items } = await teacher.api.send("get", "/submissions", { query })
		await school.reviewSubmission(teacher, items[0]!)
	}

	return { schoolClass, teacher, student, value, releaseMission, approveOldestSubmission }
}

const test = base.extend<{ classroom: Awaited<ReturnType<typeof createClassroom>> }>({
	classroom: async ({ school }, provide) => provide(await createClassroom(school)),
})

function getButton(page: Page, name: string | RegExp) {
	return page.getByRole("button", { name, exact: true })
}

function getMissionCard(page: Page) {
	return getButton(page, new RegExp(TITLE))
}

function openTab(page: Page, name: string) {
	return page.getByRole("tab", { name }).click()
}

async function openMission(page: Page) {
	await openTab(page, "Missions")
	await getMissionCard(page).click()
}

test("acceptance check 2: a mission that opens tomorrow is listed only from tomorrow", async ({ classroom, openApp, server }) => {
	await classroom.releaseMission({}, { opensAt: new Date(Date.now() + DAY_MS).toISOString() })
	const page = await openApp(classroom.student)
	await openTab(page, "Missions")
	await expect(page.getByText("No missions right now")).toBeVisible()

	// The server's clock is real, so the release moves one day back instead.
	await server.executeSql("UPDATE releases SET opens_at = opens_at - interval '1 day'")

	await expect(getMissionCard(page)).toBeVisible()
	await expect(page.getByRole("tab", { name: "Available 1", selected: true })).toBeVisible()
})

test("acceptance check 3: text alone is blocked on a photo mission", async ({ classroom, openApp }) => {
	await classroom.releaseMission({ proofTypes: ["photo"] })
	const page = await openApp(classroom.student)
	await openMission(page)

	await page.getByLabel("Add a note").fill("I made a card")
	await getButton(page, "Send").click()

	await expect(page.getByRole("alert")).toHaveText("A photo is required")
	expect((await classroom.teacher.api.send("get", "/submissions")).totalCount).toBe(0)
})

test("acceptance check 4: an approval adds 20 points, moves the mission to Done and notifies", async ({ school, classroom, openApp }) => {
	await school.createSubmission(classroom.student, await classroom.releaseMission({ points: 20 }))
	const page = await openApp(classroom.student)
	await openTab(page, "Missions")
	await expect(page.getByRole("img", { name: "0 points", exact: true })).toBeVisible()

	await classroom.approveOldestSubmission()
	await expect(page.getByText("You earned 20 points.")).toBeVisible()
	await getButton(page, "Close").click()

	await expect(page.getByRole("img", { name: "20 points" })).toBeVisible()
	await openTab(page, "Done 1")
	await expect(getMissionCard(page)).toContainText("Approved")
	await getButton(page, /^Inbox, \d+ unread/).click()
	await expect(getButton(page, /Helena.*approved/)).toBeVisible()
})

test("acceptance check 5: resubmission is disabled after three redos", async ({ school, classroom, openApp }) => {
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

test("acceptance check 6: a second approval unlocks the patch, with its date", async ({ school, classroom, openApp }) => {
	await school.createPatch(classroom.value, { name: "Kind Heart", ruleMissionsApproved: 2 })
	await school.createSubmission(classroom.student, await classroom.releaseMission())
	await school.createSubmission(classroom.student, await classroom.releaseMission({ title: "Help" }))
	await classroom.approveOldestSubmission()
	const page = await openApp(classroom.student)
	await getButton(page, "Close").click()
	await openTab(page, "Profile")
	await expect(page.getByRole("img", { name: "Kind Heart, locked, 1 more to go" })).toBeVisible()

	await classroom.approveOldestSubmission()
	await expect(page.getByRole("heading", { name: "Kind Heart" })).toBeVisible()
	await getButton(page, "Close").click()

	const { patches } = await classroom.student.api.send("get", "/me")
	const dateFormat = { month: "short", day: "numeric", timeZone: "UTC" } as const
	const awardDate = new Date(patches[0]!.awardedAt!).toLocaleDateString("en-US", dateFormat)
	await expect(page.getByRole("img", { name: `Kind Heart, earned ${awardDate}` })).toBeVisible()
})

test("acceptance check 7: approved work with sharing on appears on the mural", async ({ school, classroom, openApp }) => {
	await classroom.releaseMission({ proofTypes: ["photo"] })
	const page = await openApp(classroom.student)
	await openMission(page)
	await attachFile(page, PHOTO_PATH)
	await expect(page.getByText("Photo added")).toBeVisible()
	await page.getByLabel("Add a note").fill("For the cook")
	await page.getByRole("switch", { name: "Share on mural" }).click()
	await getButton(page, "Send").click()
	await expect(page.getByText("Mission sent!")).toBeVisible()

	await classroom.approveOldestSubmission()

	const classmate = await school.createUser("student", [classroom.schoolClass], { name: "Theo Park" })
	const classmatePage = await openApp(classmate)
	await expect(classmatePage.getByText(TITLE)).toBeVisible()
	await expect(classmatePage.getByText("For the cook")).toBeVisible()
})

test("a mission due on 10 March in São Paulo shows 10 March there", async ({ classroom, openApp }) => {
	// In UTC this instant is on 11 March.
	const dueAt = `${new Date().getFullYear() + 1}-03-10T23:59:59-03:00`
	await classroom.releaseMission({}, { dueAt })
	const page = await openApp(classroom.student, { timezoneId: "America/Sao_Paulo" })

	await openTab(page, "Missions")

	await expect(getMissionCard(page)).toContainText("Due Mar 10")
})

test("the journey scrolls past 12 values of 30 missions to the next mission", async ({ school, server, classroom, openApp }) => {
	for (let order = 1; order < 12; order++) await school.createValue({ name: `Value ${order}`, order })
	await server.executeSql(INSERT_UNRELEASED_MISSIONS)
	const lastValue = await school.createValue({ name: "Wonder", order: 12 })
	await classroom.releaseMission({ valueId: lastValue.id })
	const page = await openApp(classroom.student)

	await openTab(page, "Journey")

	await expect(getButton(page, /thank-you card, up next/)).toBeInViewport()
})
