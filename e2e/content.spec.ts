import type { Page } from "@playwright/test"
import { expect, test } from "./support/fixtures"
import { attachFile, VIDEO_PATH } from "./support/media"
import { fillFields, getButton, pressButton, pressTab } from "./support/pageActions"

/** Waits until the page's only video has played for half a second. */
async function expectPlayback(page: Page): Promise<void> {
	const video = page.locator("video")
	await expect(video).toHaveCount(1)
	await expect
		.poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
		.toBeGreaterThan(0.5)
}

test("acceptance check 11: a teacher plays both videos of a plan and cannot edit it", async ({
	school,
	openApp,
}) => {
	const schoolClass = await school.createClass()
	const coordinator = await school.getCoordinator()
	const videos = await Promise.all([1, 2].map(() => school.uploadMedia(coordinator, VIDEO_PATH)))
	await coordinator.api.send("post", "/lessons", {
		body: {
			classId: schoolClass.id,
			title: "Good friends",
			startsAt: new Date().toISOString(),
			durationMin: 50,
			videoKeys: videos.map(({ mediaKey }) => mediaKey),
		},
	})
	const page = await openApp(await school.createUser("teacher", [schoolClass]))
	await pressTab(page, "Lessons")
	await pressButton(page, /^Good friends/)

	await pressButton(page, "Play Activity video 1")
	await expectPlayback(page)
	await pressButton(page, "Play Activity video 2")
	await expect(page.getByRole("button", { name: "Play Activity video 1" })).toBeVisible()
	await expectPlayback(page)

	await expect(page.getByRole("button", { name: "Edit" })).toHaveCount(0)
})

test("a coordinator builds a value with a mission and a patch", async ({ school, openApp }) => {
	const page = await openApp(await school.getCoordinator())
	await pressButton(page, /^Values,/)
	await pressButton(page, "New value")
	await fillFields(page, { Name: "Courage" })
	await page.getByRole("radio", { name: "Flame" }).click()
	await pressButton(page, "Save")
	await expect(getButton(page, /^Courage/)).toBeVisible()
	await pressButton(page, "Back")

	await pressButton(page, /^Missions,/)
	await page.getByRole("radio", { name: "Courage" }).click()
	await pressButton(page, "New mission")
	await fillFields(page, { Title: "Try something new" })
	await fillFields(page, { Instructions: "Tell us what you tried." })
	await pressButton(page, "Save")
	await expect(getButton(page, /^Try something new/)).toBeVisible()
	await pressButton(page, "Back")

	await pressButton(page, /^Patches,/)
	await page.getByRole("radio", { name: "Courage" }).click()
	await pressButton(page, "New patch")
	await fillFields(page, { Name: "Brave Voice" })
	await pressButton(page, "Save")
	await expect(getButton(page, /^Brave Voice/)).toBeVisible()
})

test("deleting a value in use is refused with the reason", async ({ school, openApp }) => {
	const value = await school.createValue({ name: "Courage" })
	await Promise.all([school.createMission(value), school.createPatch(value)])
	const page = await openApp(await school.getCoordinator())

	await pressButton(page, /^Values,/)
	await pressButton(page, /^Courage/)
	await pressButton(page, "Delete value")
	await pressButton(page, "Delete")
	await expect(page.getByText("Can’t delete this value. Used by 1 mission, 1 patch")).toBeVisible()
})

test("a coordinator publishes a video, and a student plays it", async ({ school, openApp }) => {
	const student = await school.createUser("student", [await school.createClass()])
	const adminPage = await openApp(await school.getCoordinator())
	await pressButton(adminPage, /^Media,/)
	await pressButton(adminPage, "New video")
	await attachFile(adminPage, VIDEO_PATH)
	await expect(adminPage.getByText("Tap to watch")).toBeVisible()
	await fillFields(adminPage, { Title: "The first step" })
	await adminPage.getByRole("switch", { name: /Published/ }).click()
	await pressButton(adminPage, "Save and publish")
	await expect(adminPage.getByText("Video published")).toBeVisible()

	const studentPage = await openApp(student)
	await pressTab(studentPage, "Media")
	await pressButton(studentPage, "Play The first step, 0:03")

	await expectPlayback(studentPage)
})
