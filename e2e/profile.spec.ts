import { expect, test } from "./support/fixtures"
import { attachFile, PHOTO_PATH } from "./support/media"
import { pressButton, pressTab } from "./support/pageActions"

test("a student saves a phone number and a photo", async ({ school, openApp }) => {
	const student = await school.createUser("student")
	const page = await openApp(student)
	await pressTab(page, "Profile")
	await pressButton(page, "Edit profile")
	await page.getByLabel("Phone", { exact: true }).fill("555 0142")
	await attachFile(page, PHOTO_PATH)
	await expect(page.getByRole("button", { name: "Change photo" })).toBeVisible()

	const uploadResponse = page.waitForResponse(
		(response) => response.url().endsWith("/media") && response.request().method() === "POST",
	)
	await page.getByRole("button", { name: "Save" }).click()

	const media = await (await uploadResponse).json()
	expect(media).toMatchObject({ mediaType: "photo", width: 1600, height: 1200 })
	await expect
		.poll(() => student.api.send("get", "/me"))
		.toMatchObject({ phone: "555 0142", photoKey: media.mediaKey })
	await expect(page.getByText("555 0142")).toBeVisible()
})
