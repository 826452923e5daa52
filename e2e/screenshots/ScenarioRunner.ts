import type { Browser, Page, Request } from "@playwright/test"
import testLogins from "../../dev/testLogins.json"
import { createRecordStore } from "../../services/storage/recordStore"
import { createMemoryStorage } from "../../tests/support/memoryDevice"
import { ApiClient } from "../support/ApiClient"
import { School } from "../support/School"
import type { TestServer } from "../support/TestServer"
import { test as base, expect, PHONE_OPTIONS } from "../support/fixtures"
import { SQL_BY_STATE } from "./dataSets"
import { isContentLoaded, resetStorage, waitForStableDom } from "./pageScripts"
import { ROUTE_HANDLERS } from "./requestStates"
import type { Login, Scenario, State } from "./scenario"

export const PHONE_VIEWPORT = { width: 390, height: 844 }

export function getTestLogin(login: Login) {
	const testLogin = testLogins.find(({ email }) => email.startsWith(`${login}@`))
	if (!testLogin) throw new Error(`dev/testLogins.json has no login "${login}".`)
	return testLogin
}

/** Opens scenarios on one page, and signs in again only when the user or the data changes. */
export class ScenarioRunner {
	private session?: { user?: Login; page: Page }
	/** The SQL that was applied to the demo school. Undefined when it must be reloaded. */
	private appliedSql?: string
	private readonly pendingRequests = new Set<Request>()

	constructor(
		private readonly browser: Browser,
		private readonly previewUrl: URL,
		private readonly server: TestServer,
	) {}

	async openScenario(scenario: Scenario, state: State): Promise<Page> {
		const backend = { server: this.server, school: new School(this.server) }
		await this.loadData(SQL_BY_STATE[state] ?? "")
		const page = await this.getPage(scenario.user)
		// Stops the app, which would send the last scenario's queued writes once it is online.
		await page.goto("about:blank")
		if (scenario.changeData) {
			this.appliedSql = undefined
			await scenario.changeData(backend)
		}
		await this.interceptRequests(page, scenario, state)
		await page.context().setOffline(false)
		await page.emulateMedia({ colorScheme: "light" })
		await page.setViewportSize(PHONE_VIEWPORT)
		await this.startApp(page)
		if (scenario.heldRequestPattern) await this.holdRequests(page, scenario.heldRequestPattern)
		await scenario.open?.(page, backend)
		if (state !== "loading") await page.waitForFunction(isContentLoaded)
		await this.waitUntilIdle(page)
		if (state === "offline") await page.context().setOffline(true)
		return page
	}

	async waitUntilIdle(page: Page): Promise<void> {
		await expect(async () => {
			await page.evaluate(waitForStableDom)
			expect([...this.pendingRequests].map((request) => request.url())).toEqual([])
		}).toPass({ intervals: [0], timeout: 30_000 })
	}

	async closePage(): Promise<void> {
		await this.session?.page.context().close()
		this.session = undefined
	}

	private async loadData(sql: string): Promise<void> {
		if (sql === this.appliedSql) return
		await this.closePage()
		await this.server.reset()
		await this.server.loadDemoSchool()
		await this.server.executeSql(sql)
		this.appliedSql = sql
	}

	private async getPage(user: Login | undefined): Promise<Page> {
		if (this.session && this.session.user === user) return this.session.page
		await this.closePage()
		const context = await this.browser.newContext({ ...PHONE_OPTIONS, reducedMotion: "reduce" })
		const page = await context.newPage()
		await page.addInitScript(resetStorage, user ? await this.createCredentialRows(user) : [])
		page.on("request", (request) => {
			if (["xhr", "fetch"].includes(request.resourceType())) this.pendingRequests.add(request)
		})
		page.on("requestfinished", (request) => this.pendingRequests.delete(request))
		page.on("requestfailed", (request) => this.pendingRequests.delete(request))
		this.session = { user, page }
		return page
	}

	/** Returns the storage rows that the app saves when `user` signs in. */
	private async createCredentialRows(user: Login): Promise<[string, string][]> {
		const { email, password } = getTestLogin(user)
		const credentials = await new ApiClient(this.server.url).send("post", "/auth/login", {
			body: { email, password },
		})
		const storage = createMemoryStorage()
		await createRecordStore(storage, "credentials").save("current", credentials)
		return [...storage.rows]
	}

	private async startApp(page: Page): Promise<void> {
		const query = new URLSearchParams({ api: this.server.url })
		await page.goto(`${this.previewUrl.href}?${query}`, { waitUntil: "commit" })
		this.pendingRequests.clear()
		// Checked on every frame. A locator would sleep for up to 500 ms between checks.
		await page.waitForFunction(() => document.querySelector("[role=heading]"))
	}

	/** Intercepts the requests whose pathname matches `pattern`, and never answers them. */
	private async holdRequests(page: Page, pattern: RegExp): Promise<void> {
		await page.route(
			({ pathname }) => pattern.test(pathname),
			(route) => void this.pendingRequests.delete(route.request()),
		)
	}

	private async interceptRequests(page: Page, scenario: Scenario, state: State): Promise<void> {
		await page.unrouteAll({ behavior: "ignoreErrors" })
		const handleRoute = ROUTE_HANDLERS[state]
		const { name, requestPattern } = scenario
		if (!handleRoute) return
		if (!requestPattern) throw new Error(`Scenario "${name}" needs a requestPattern for ${state}.`)
		await page.route(
			({ origin, pathname }) => origin === this.server.url && requestPattern.test(pathname),
			(route) => {
				if (route.request().method() !== "GET") return route.fallback()
				if (state === "loading") this.pendingRequests.delete(route.request())
				return handleRoute(route)
			},
		)
	}
}

export const test = base.extend<object, { runner: ScenarioRunner }>({
	runner: [
		async ({ browser, previewUrl, workerServer }, provide) => {
			const runner = new ScenarioRunner(browser, previewUrl, workerServer)
			await provide(runner)
			await runner.closePage()
		},
		{ scope: "worker" },
	],
})
