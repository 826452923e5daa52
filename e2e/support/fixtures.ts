import {
	test as base,
	expect,
	type BrowserContext,
	type BrowserContextOptions,
	type Page,
} from "@playwright/test"
import { School, type Credentials } from "./School"
import { TestServer } from "./TestServer"

type AppOptions = BrowserContextOptions & {
	/** Query parameters for the dev entry, besides `api`. */
	query?: Record<string, string>
}

/** Opens the app on a new phone-sized context, and signs `user` in if one is given. */
export type OpenApp = (user?: Credentials, options?: AppOptions) => Promise<Page>

type TestFixtures = { server: TestServer; school: School; openApp: OpenApp }
type WorkerFixtures = { previewUrl: URL; workerServer: TestServer }

const SERVER_FIXTURE_TIMEOUT_MS = 120_000
export const PHONE_OPTIONS: BrowserContextOptions = {
	viewport: { width: 390, height: 844 },
	hasTouch: true,
	isMobile: true,
	locale: "en-US",
	timezoneId: "UTC",
}

export async function signIn(page: Page, { email, password }: Credentials): Promise<void> {
	const passwordField = page.getByLabel("Password", { exact: true })
	await page.getByLabel("E-mail", { exact: true }).fill(email)
	await passwordField.fill(password)
	await page.getByRole("button", { name: "Sign in", exact: true }).click()
	await expect(passwordField).toBeHidden()
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
	previewUrl: [
		// eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
		async ({}, provide) => provide(new URL(process.env.KINDPATCH_PREVIEW_URL ?? "")),
		{ scope: "worker" },
	],

	workerServer: [
		async ({ previewUrl }, provide) => {
			const server = await TestServer.create(previewUrl.origin)
			await provide(server)
			await server.dispose()
		},
		{ scope: "worker", timeout: SERVER_FIXTURE_TIMEOUT_MS },
	],

	server: async ({ workerServer }, provide, testInfo) => {
		await workerServer.reset()
		await provide(workerServer)
		if (testInfo.status !== testInfo.expectedStatus) {
			await testInfo.attach("server log", { body: workerServer.log })
		}
	},

	school: async ({ server }, provide) => provide(new School(server)),

	openApp: async ({ browser, previewUrl, server }, provide) => {
		const contexts: BrowserContext[] = []
		const pageErrors: string[] = []

		await provide(async (user, { query, ...contextOptions } = {}) => {
			const context = await browser.newContext({ ...PHONE_OPTIONS, ...contextOptions })
			contexts.push(context)
			context.on("weberror", (webError) => pageErrors.push(String(webError.error().stack)))
			const page = await context.newPage()
			await page.goto(`${previewUrl.href}?${new URLSearchParams({ api: server.url, ...query })}`)
			if (user) await signIn(page, user)
			return page
		})

		await Promise.all(contexts.map((context) => context.close()))
		expect(pageErrors, "uncaught page errors").toEqual([])
	},
})

export { expect }
