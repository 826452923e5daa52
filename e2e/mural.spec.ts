import { expect, test } from "./support/fixtures"
import { fillComposer } from "./support/flows"
import { attachFile, PHOTO_PATH } from "./support/media"
import { getButton, pressButton } from "./support/pageActions"

const EMPTY_MURAL = "No posts yet — start the conversation."
/** The socket's longest reconnection delay, with its jitter and the refetch. */
const RECONNECTION_TIMEOUT_MS = 30_000

test("acceptance check 8: a hidden post leaves a classmate's open mural", async ({
	school,
	openApp,
}) => {
	const schoolClass = await school.createClass()
	const author = await school.createUser("student", [schoolClass], { name: "Theo Lima" })
	await school.createPost(author, schoolClass, { text: "An unkind joke" })
	const classmatePage = await openApp(await school.createUser("student", [schoolClass]))
	const teacherPage = await openApp(await school.createUser("teacher", [schoolClass]))
	await expect(classmatePage.getByText("An unkind joke")).toBeVisible()

	await pressButton(teacherPage, "Options for Theo Lima’s post")
	await pressButton(teacherPage, /Hide/)

	await expect(classmatePage.getByText(EMPTY_MURAL)).toBeVisible()
	await expect(teacherPage.getByRole("article")).toContainText(/Hidden from students.*unkind joke/)
})

test("acceptance check 9: a post written offline waits, then publishes", async ({
	school,
	openApp,
}) => {
	const schoolClass = await school.createClass()
	const student = await school.createUser("student", [schoolClass])
	const page = await openApp(student)
	await expect(page.getByText(EMPTY_MURAL)).toBeVisible()
	await page.context().setOffline(true)
	await fillComposer(page, "I found two jars")
	await pressButton(page, "Post")
	await expect(page.getByRole("article")).toContainText(/I found two jars.*waiting to upload/)

	await page.context().setOffline(false)

	await expect(page.getByLabel("Post by Maya Okafor")).toContainText("I found two jars")
	await expect(page.getByRole("article")).toHaveCount(1)
	const { items } = await student.api.send("get", "/posts", { query: { classId: schoolClass.id } })
	expect(items.map(({ text }) => text)).toEqual(["I found two jars"])
})

test("a post missed during a server restart appears once", async ({ server, school, openApp }) => {
	const schoolClass = await school.createClass()
	const teacher = await school.createUser("teacher", [schoolClass])
	const page = await openApp(await school.createUser("student", [schoolClass]))
	await expect(page.getByText(EMPTY_MURAL)).toBeVisible()

	// The row is inserted while the server is down, so no socket event can announce it.
	await server.stop()
	await server.executeSql(
		`INSERT INTO posts (id, class_id, author_id, kind, text)
		VALUES (gen_random_uuid(), :'classId', :'authorId', 'post', 'While you were away')`,
		{ classId: schoolClass.id, authorId: teacher.id },
	)
	await server.start()

	await expect(page.getByText("While you were away")).toBeVisible({
		timeout: RECONNECTION_TIMEOUT_MS,
	})
	await school.createPost(teacher, schoolClass, { text: "Welcome back" })
	await expect(page.getByRole("article")).toHaveCount(2)
})

test("a comment on a photo post notifies its author", async ({ school, openApp }) => {
	const schoolClass = await school.createClass()
	const authorPage = await openApp(await school.createUser("student", [schoolClass]))
	const teacherPage = await openApp(await school.createUser("teacher", [schoolClass]))
	await fillComposer(authorPage, "My bean sprouted")
	await attachFile(authorPage, PHOTO_PATH)
	await expect(getButton(authorPage, "Remove photo")).toBeVisible()
	await pressButton(authorPage, "Post")
	const photo = getButton(teacherPage, "Open Maya Okafor’s photo").locator("img")
	await expect(photo).not.toHaveJSProperty("naturalWidth", 0)

	await pressButton(teacherPage, "Comment, 0 comments")
	await teacherPage.getByLabel("Write a kind comment").fill("Well done!")
	await pressButton(teacherPage, "Send comment")

	await expect(getButton(authorPage, "Inbox, 1 unread")).toBeVisible()
	await expect(getButton(authorPage, "Comment, 1 comment")).toBeVisible()
})

test("a new post does not move the list under a reader who has scrolled", async ({
	school,
	openApp,
}) => {
	const schoolClass = await school.createClass()
	const teacher = await school.createUser("teacher", [schoolClass])
	for (let number = 1; number <= 12; number++) {
		await school.createPost(teacher, schoolClass, { text: `Notice ${number}` })
	}
	const page = await openApp(await school.createUser("student", [schoolClass]))
	await page.getByTestId("feed").evaluate((feed) => (feed.scrollTop = 600))
	const readText = page.getByText("Notice 6", { exact: true })
	await expect(readText).toBeInViewport()
	const boxBefore = await readText.boundingBox()

	await school.createPost(teacher, schoolClass, { text: "Breaking news" })

	await expect(getButton(page, "New posts")).toBeVisible()
	expect(await readText.boundingBox()).toEqual(boxBefore)
	await pressButton(page, "New posts")
	await expect(page.getByText("Breaking news")).toBeInViewport()
})
