import { TestEnvironment } from "jest-environment-node"

/**
 * Runs a test file in a time zone with daylight saving. A test cannot set `TZ` itself, because
 * its `process.env` is a copy.
 */
export default class NewYorkEnvironment extends TestEnvironment {
	private readonly originalTimeZone = process.env.TZ

	override async setup(): Promise<void> {
		process.env.TZ = "America/New_York"
		await super.setup()
	}

	override async teardown(): Promise<void> {
		if (this.originalTimeZone === undefined) delete process.env.TZ
		else process.env.TZ = this.originalTimeZone
		await super.teardown()
	}
}
