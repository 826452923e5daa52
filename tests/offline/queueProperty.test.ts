import fc from "fast-check"
import { advanceTime, createQueueHarness, dropConnection, neverRespond } from "./queueHarness"

const MAX_RETRY_DELAY_MS = 60_000

const stepArbitrary = fc.constantFrom("text", "photo", "restart", "toggleNetwork", "wait")
/** The outcome of each request in turn. One that hangs ends only with a restart. */
const faultArbitrary = fc.constantFrom(
	"none",
	"dropRequest",
	"dropResponse",
	"hangBeforeCommit",
	"hangAfterCommit",
)

async function runSchedule(steps: string[], faults: string[]) {
	const phone = await createQueueHarness()
	const remainingFaults = [...faults]
	const stopFaults = phone.intercept("POST", (config, forward) => {
		const fault = remainingFaults.shift()
		if (fault === "dropRequest") return dropConnection()
		if (fault === "dropResponse") return forward(config).then(dropConnection)
		if (fault === "hangBeforeCommit") return neverRespond()
		if (fault === "hangAfterCommit") return forward(config).then(neverRespond)
		return forward(config)
	})
	const { network } = phone.services
	const expectedTexts: string[] = []

	for (const [index, step] of steps.entries()) {
		if (step === "restart") await phone.restartApp()
		else if (step === "toggleNetwork") network.setOnline(!network.isOnline)
		else if (step === "wait") await advanceTime(MAX_RETRY_DELAY_MS)
		else {
			expectedTexts.push(`${step} ${index}`)
			await phone.queuePost(`${step} ${index}`, step === "photo" ? await phone.pickPhoto() : null)
		}
	}
	stopFaults()
	network.setOnline(true)
	await phone.restartApp()

	expect(phone.listPostTexts()).toEqual(expectedTexts)
	expect(phone.state.posts.filter(({ text, media }) => text.startsWith("photo") && !media)).toEqual(
		[],
	)
	expect(phone.listItems()).toEqual([])
	phone.getRuntime().stop()
	jest.clearAllTimers()
}

test("1,000 random schedules apply every write exactly once, in order", async () => {
	const schedules = fc.asyncProperty(
		fc.array(stepArbitrary, { minLength: 4, maxLength: 14 }),
		fc.array(faultArbitrary, { minLength: 2, maxLength: 14 }),
		runSchedule,
	)

	await fc.assert(schedules, { seed: 2027, numRuns: 1000 })
}, 300_000)
