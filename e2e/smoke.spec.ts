import testLogins from "../dev/testLogins.json"
import { expect, test } from "./support/fixtures"
import { pressTab } from "./support/pageActions"

for (const login of testLogins.filter(({ role }) => role === "student")) {
	test(`${login.name} of the demo school signs in`, async ({ server, openApp }) => {
		await server.loadDemoSchool()

		const page = await openApp(login)
		await pressTab(page, "Profile")

		await expect(page.getByText(login.email)).toBeVisible()
	})
}

test("a student stays signed in after a reload", async ({ school, openApp }) => {
	const student = await school.createUser("student", [await school.createClass()])
	const page = await openApp(student)

	await page.reload()
	await pressTab(page, "Profile")

	await expect(page.getByText(student.email)).toBeVisible()
})
