import type { Page } from "@playwright/test"
import testLogins from "../dev/testLogins.json"
import { expect, test } from "./support/fixtures"
import { fillComposer } from "./support/flows"
import { attachFile, PHOTO_PATH } from "./support/media"
import { pressButton, pressTab } from "./support/pageActions"

const findLogin = (role: string) => testLogins.find((login) => login.role === role)!

/** Restarts the app with no network. Only the preview's own files still load. */
async function restartInAirplaneMode(page: Page, serverUrl: string): Promise<void> {
	await page.waitForLoadState("networkidle")
	await page.route(`${serverUrl}/**`, (route) => route.abort("internetdisconnected"))
	await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }))
	await page.reload()
	await expect(page.getByRole("status")).toContainText("Offline")
}

function waitForSavedRead(page: Page, urlPrefix: string) {
	return page.waitForFunction(
		(prefix) => Object.keys(localStorage).some((key) => key.includes(`/cache/${prefix}`)),
		urlPrefix,
	)
}

async function postPhoto(page: Page): Promise<void> {
	await pressButton(page, "Share with your class…")
	await attachFile(page, PHOTO_PATH)
	await expect(page.getByRole("button", { name: /^Remove/ })).toBeVisible()
	await pressButton(page, "Post")
}

test("a student's cold start in airplane mode opens tabs that were never visited", async ({
	server,
	openApp,
}) => {
	await server.loadDemoSchool()
	const page = await openApp(findLogin("student"))
	await waitForSavedRead(page, "/me/journey")

	await restartInAirplaneMode(page, server.url)

	await expect(page.getByRole("article").first()).toBeVisible()
	await pressTab(page, "Journey")
	await expect(page.getByText(/Up next/)).toBeVisible()
	await pressTab(page, "Profile")
	await expect(page.getByLabel("Points: 140")).toBeVisible()
	await pressTab(page, "Missions")
	await pressButton(page, /Write a thank-you card/)
	await expect(page.getByText(/Pick someone who helps/)).toBeVisible()
})

test("a teacher's cold start in airplane mode opens a lesson plan without its videos", async ({
	server,
	openApp,
}) => {
	await server.loadDemoSchool()
	const page = await openApp(findLogin("teacher"))
	await waitForSavedRead(page, "/lessons")

	await restartInAirplaneMode(page, server.url)
	await pressTab(page, "Lessons")
	await pressButton(page, /What makes a good friend/)

	await page.getByRole("button", { name: /^Play/ }).first().click()

	await expect(page.getByText("Objectives")).toBeVisible()
	await expect(page.getByText(/needs a connection/).first()).toBeVisible()
})

test("a lost response leaves one post", async ({ server, school, openApp }) => {
	const page = await openApp(await school.createUser("student", [await school.createClass()]))
	await page.route(`${server.url}/posts`, (route) => route.fetch().then(() => route.abort()), {
		times: 1,
	})
	const replay = page.waitForResponse(`${server.url}/posts`)

	await fillComposer(page, "Only once")
	await pressButton(page, "Post")

	expect((await replay).status()).toBe(201)
	await expect(page.getByRole("article")).toHaveCount(1)
	expect(await server.executeSql("SELECT text FROM posts")).toBe("Only once")
})

test("a photo that the server cleaned up is uploaded again after a restart", async ({
	server,
	school,
	openApp,
}) => {
	const page = await openApp(await school.createUser("student", [await school.createClass()]))
	await page.route(`${server.url}/posts`, (route) => route.abort())
	await postPhoto(page)
	await expect(page.getByText("Your post didn’t upload")).toBeVisible()
	await server.executeSql("DELETE FROM media_files")

	await page.unrouteAll()
	await page.reload()

	await expect.poll(() => server.executeSql("SELECT count(media_key) FROM posts")).toBe("1")
})
