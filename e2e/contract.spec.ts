// The main calls of the API, through the app's own client, on the fake and on the real server.
import { randomUUID } from "node:crypto"
import { readFile } from "node:fs/promises"
import { getAdapter } from "axios"
import { createFakeServer } from "../dev/fakeServer/createFakeServer"
import { deriveRecordId } from "../helpers/recordIds"
import { createApiClient } from "../services/api/client"
import { createServerConnection } from "../services/serverConnection"
import type { ServerConnection } from "../services/types"
import type { Schemas } from "../types/records"
import type { Credentials } from "./support/School"
import { test as base, expect } from "./support/fixtures"
import { PHOTO_PATH } from "./support/media"

const PASSWORD = "a long password"

type Classroom = Awaited<ReturnType<typeof createClassroom>>

function connectToFakeServer(): [ServerConnection, Credentials] {
	const { connection, state } = createFakeServer()
	const { id, email } = state.users.find(({ role }) => role === "coordinator")!
	return [connection, { email, password: state.passwordsByUserId.get(id)! }]
}

/** A class with a teacher, a student and one open 20-point mission that earns a patch. */
async function createClassroom(connection: ServerConnection, { email, password }: Credentials) {
	const anonymous = createApiClient(connection)
	const createUser = ({ accessToken, user }: Schemas["SignInResult"]) => ({
		...createApiClient(connection, { accessToken, onUnauthorized: () => undefined }),
		accessToken,
		id: user.id,
	})
	const { request } = createUser(
		await anonymous.request("post", "/auth/login", { body: { email, password } }),
	)
	const { id: classId } = await request("post", "/classes", { body: { name: "6C", term: "Fall" } })

	async function inviteUser(role: "teacher" | "student", name: string) {
		const invite = { email: `new.${role}@school.example`, role, classId }
		const { code } = await request("post", "/invites", { body: invite })
		const body = { code, name, password: PASSWORD }
		return createUser(await anonymous.request("post", "/auth/invite/accept", { body }))
	}

	const [teacher, student] = await Promise.all([
		inviteUser("teacher", "Tess Moreau"),
		inviteUser("student", "Sam Rivera"),
	])
	const { id: valueId } = await request("post", "/values", { body: { name: "Kindness" } })
	await request("post", "/patches", { body: { valueId, name: "Heart", ruleMissionsApproved: 1 } })
	const { id: missionId } = await request("post", "/missions", {
		body: { valueId, title: "Help out", instructions: "Help.", points: 20, proofTypes: ["photo"] },
	})
	const release = await teacher.request("post", "/releases", { body: { missionId, classId } })

	async function submitPhoto() {
		const body = new FormData()
		body.append("file", new Blob([await readFile(PHOTO_PATH)]), "photo.jpg")
		const { mediaKey } = await student.request("post", "/media", { body })
		const submission = { releaseId: release.id, mediaKey, shareOnMural: true }
		return student.request("post", "/submissions", { body: submission })
	}

	async function submitAndReview(outcome: "approve" | "redo") {
		const path = { submission_id: (await submitPhoto()).id }
		const body = { outcome, feedback: "Thank you" }
		await teacher.request("post", "/submissions/{submission_id}/review", { path, body })
	}

	const listPosts = async () =>
		(await student.request("get", "/posts", { query: { classId } })).items
	const actions = { submitPhoto, submitAndReview, listPosts }
	return {
		connection,
		anonymous,
		coordinator: { request },
		teacher,
		student,
		classId,
		release,
		...actions,
	}
}

for (const serverKind of ["fake", "real"]) {
	const test = base.extend<{ classroom: Classroom }>({
		classroom: async ({ server, school }, provide) =>
			provide(
				serverKind === "fake"
					? await createClassroom(...connectToFakeServer())
					: await createClassroom(
							createServerConnection(server.url, getAdapter("http")),
							await school.getCoordinator(),
						),
			),
	})

	test.describe(`${serverKind} server`, () => {
		test("wrong credentials are 401", async ({ classroom: { anonymous } }) => {
			const body = { email: "new.student@school.example", password: "a wrong password" }

			const signIn = anonymous.request("post", "/auth/login", { body })

			await expect(signIn).rejects.toMatchObject({ status: 401, code: "wrong_credentials" })
		})

		test("a class search is paged by name, with archived classes last", async ({ classroom }) => {
			const { request } = classroom.coordinator
			for (const name of ["Música C", "Música A", "Música B"]) {
				await request("post", "/classes", {
					body: { name, term: "Fall", archived: name.endsWith("A") },
				})
			}
			const query = { search: "fall musica", limit: 2 }

			const first = await request("get", "/classes", { query })
			const second = await request("get", "/classes", {
				query: { ...query, cursor: first.nextCursor },
			})

			expect(first.items).toMatchObject([{ name: "Música B" }, { name: "Música C" }])
			expect(second).toMatchObject({ items: [{ name: "Música A" }], nextCursor: null })
		})

		test("a replayed post is stored once, under the derived id", async ({ classroom }) => {
			const { student, classId, listPosts } = classroom
			const input = { body: { classId, text: "Hello" }, idempotencyKey: randomUUID() }

			await student.request("post", "/posts", input)
			await student.request("post", "/posts", input)

			const expectedId = deriveRecordId(student.id, input.idempotencyKey)
			expect(await listPosts()).toMatchObject([{ id: expectedId, text: "Hello" }])
		})

		test("a like shows in the feed", async ({ classroom: { student, classId, listPosts } }) => {
			const post = await student.request("post", "/posts", { body: { classId, text: "Hello" } })

			await student.request("post", "/posts/{post_id}/like", { path: { post_id: post.id } })

			expect(await listPosts()).toMatchObject([{ likeCount: 1, likedByMe: true }])
		})

		test("an unknown media key is unknown_media", async ({ classroom: { student, classId } }) => {
			const post = student.request("post", "/posts", { body: { classId, mediaKey: randomUUID() } })

			await expect(post).rejects.toMatchObject({ status: 422, code: "unknown_media" })
		})

		test("missing proof is 422 with its message", async ({ classroom: { student, release } }) => {
			const body = { releaseId: release.id, text: "No photo" }

			const submission = student.request("post", "/submissions", { body })

			await expect(submission).rejects.toMatchObject({
				status: 422,
				message: "A photo is required",
			})
		})

		test("an approval gives points, a patch and a mural card", async ({ classroom }) => {
			const { student, teacher, classId, submitAndReview, listPosts } = classroom

			await submitAndReview("approve")

			expect(await student.request("get", "/me")).toMatchObject({
				totalPoints: 20,
				progress: [{ percent: 100 }],
				patches: [{ awardedAt: expect.any(String) }],
			})
			expect(await teacher.request("get", "/roster", { query: { classId } })).toMatchObject({
				items: [{ name: "Sam Rivera", totalPoints: 20, patchCount: 1 }],
			})
			expect(await listPosts()).toMatchObject([{ kind: "submission", mediaType: "photo" }])
		})

		test("a fourth attempt is 403", async ({ classroom: { submitAndReview, submitPhoto } }) => {
			for (let attempt = 1; attempt <= 3; attempt++) await submitAndReview("redo")

			await expect(submitPhoto()).rejects.toMatchObject({
				status: 403,
				code: "attempt_limit_reached",
			})
		})

		test("a post reaches a socket in the class's room", async ({ classroom }) => {
			const { connection, teacher, student, classId } = classroom
			const eventNames: string[] = []
			let hasJoined = false
			const socket = connection.connectSocket(student.accessToken, {
				onConnect: () => socket.joinClass(classId).then(() => (hasJoined = true)),
				onReject: () => undefined,
				onEvent: ({ name }) => eventNames.push(name),
			})
			await expect.poll(() => hasJoined).toBe(true)

			await teacher.request("post", "/posts", { body: { classId, text: "Hello" } })

			await expect.poll(() => eventNames).toEqual(["post:new"])
			socket.close()
		})
	})
}
