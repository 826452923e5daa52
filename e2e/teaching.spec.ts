import type { School, TestUser } from "./support/School"
import { expect, test } from "./support/fixtures"
import { openReviewQueue } from "./support/flows"
import { getButton, pressButton, pressTab, trackTaps } from "./support/pageActions"

const CLASS_SIZE = 30

async function createTaughtClass(school: School) {
	const schoolClass = await school.createClass()
	const teacher = await school.createUser("teacher", [schoolClass])
	const mission = await school.createMission(await school.createValue())
	return { schoolClass, teacher, mission }
}

/** The students submit in the order of `studentNames`. */
async function createReviewQueue(school: School, studentNames: string[]) {
	const { schoolClass, teacher, mission } = await createTaughtClass(school)
	const release = await school.createRelease(teacher, mission, schoolClass)
	const students = await Promise.all(
		studentNames.map((name) => school.createUser("student", [schoolClass], { name })),
	)
	for (const student of students) await school.createSubmission(student, release)
	return teacher
}

async function listStudentNames(teacher: TestUser, status: "approved" | "submitted") {
	const { items } = await teacher.api.send("get", "/submissions", { query: { status, limit: 100 } })
	return items.map(({ student }) => student.name)
}

test("acceptance check 10: the roster lists only the class's students, with their points", async ({
	school,
	openApp,
}) => {
	const { schoolClass, teacher, mission } = await createTaughtClass(school)
	const maya = await school.createUser("student", [schoolClass])
	await school.createUser("student", [schoolClass], { name: "Theo Lima" })
	const otherClass = await school.createClass({ name: "Class 5B" })
	await school.createUser("student", [otherClass], { name: "Zoe Park" })
	const release = await school.createRelease(teacher, mission, schoolClass)
	await school.reviewSubmission(teacher, await school.createSubmission(maya, release))
	const page = await openApp(teacher)

	await pressTab(page, "Roster")

	const rows = getButton(page, /\d+ points/)
	await expect(rows).toHaveCount(2)
	await expect(rows.first()).toHaveAccessibleName(/^Maya Okafor, 20 points/)
	await expect(rows.last()).toHaveAccessibleName(/^Theo Lima, 0 points/)
})

test("a class of 30 takes 31 taps from the queue", async ({ school, openApp }) => {
	test.slow()
	const names = Array.from({ length: CLASS_SIZE }, (_, index) => `Student ${index + 1}`)
	const teacher = await createReviewQueue(school, names)
	const page = await openApp(teacher)
	await openReviewQueue(page)
	const getTapCount = await trackTaps(page)

	await page.getByText("Student 1", { exact: true }).tap()
	for (const name of names) {
		await expect(page.getByRole("heading", { name, exact: true })).toBeVisible()
		await getButton(page, "Approve").tap()
	}

	await expect(page.getByText("All done!")).toBeVisible()
	await expect.poll(() => listStudentNames(teacher, "approved"), { timeout: 20_000 }).toEqual(names)
	expect(getTapCount()).toBe(CLASS_SIZE + 1)
})

test("Undo leaves the submission pending", async ({ school, openApp }) => {
	const teacher = await createReviewQueue(school, ["Ana Reis", "Ben Novak"])
	const page = await openApp(teacher)
	await openReviewQueue(page)
	await pressButton(page, /Ana Reis/)
	await pressButton(page, "Approve")

	await pressButton(page, "Undo")
	await expect(page.getByRole("heading", { name: "Ana Reis" })).toBeVisible()

	// Writes go out in order, so a later approval's arrival proves that the undone one is gone.
	await pressButton(page, "Back")
	await pressButton(page, /Ben Novak/)
	await pressButton(page, "Approve")
	await expect
		.poll(() => listStudentNames(teacher, "approved"), { timeout: 20_000 })
		.toEqual(["Ben Novak"])
	expect(await listStudentNames(teacher, "submitted")).toEqual(["Ana Reis"])
})

test("a mission due 10 March in São Paulo is due at the end of that day there", async ({
	school,
	openApp,
}) => {
	const { teacher, mission } = await createTaughtClass(school)
	const year = new Date().getFullYear() + 1
	const page = await openApp(teacher, { timezoneId: "America/Sao_Paulo" })
	await pressTab(page, "Missions")
	await pressButton(page, `Send ${mission.title}`)
	await pressButton(page, /^Due date/)
	const dueDay = page.getByRole("radio", { name: `March 10, ${year}` })
	while (!(await dueDay.isVisible())) await pressButton(page, "Next month")
	await dueDay.click()

	await pressButton(page, "Send mission")

	await expect(page.getByText(/^Due Mar 10/)).toBeVisible()
	await expect
		.poll(async () => (await teacher.api.send("get", "/releases")).items.map(({ dueAt }) => dueAt))
		.toEqual([expect.stringMatching(`^${year}-03-11T02:59:59`)])
})
