import { randomUUID } from "node:crypto"
import { readFile } from "node:fs/promises"
import path from "node:path"
import type { Role } from "../../types/records"
import { ApiClient, type RequestBody } from "./ApiClient"
import type { TestServer } from "./TestServer"

type Identified = { id: string }

export type Credentials = { email: string; password: string }
export type TestUser = Credentials & { id: string; name: string; api: ApiClient }

const PASSWORD = "correct horse"
// PASSWORD with bcrypt's lowest cost, so that a sign-in takes milliseconds.
const PASSWORD_HASH =
	"$bcrypt-sha256$v=2,t=2b,r=4$4YPc1EOJCb5NEoHHUc5oOu$I4YujvDo9izfdAQIYQZSWer5sX/1DoS"
const HOUR_MS = 3_600_000

const DEFAULT_NAMES: Record<Role, string> = {
	student: "Maya Okafor",
	teacher: "Helena Rocha",
	coordinator: "Grace Bell",
}

const INSERT_USER = `
	INSERT INTO users (id, email, name, role, password_hash)
	VALUES (:'id', :'email', :'name', :'role', :'passwordHash');
	INSERT INTO class_members (class_id, user_id) SELECT unnest(:'classIds'::uuid[]), :'id'`

/** Creates records with valid defaults. `overrides` replaces any field of the request. */
export class School {
	private coordinator?: Promise<TestUser>

	constructor(private readonly server: TestServer) {}

	/** Signs an existing user in, such as one of dev/testLogins.json. */
	async signIn({ email, password }: Credentials): Promise<TestUser> {
		const { accessToken, user } = await new ApiClient(this.server.url).send("post", "/auth/login", {
			body: { email, password },
		})
		const api = new ApiClient(this.server.url, accessToken)
		return { id: user.id, name: user.name, email, password, api }
	}

	async createUser(
		role: Role,
		classes: Identified[] = [],
		overrides: { name?: string; email?: string } = {},
	): Promise<TestUser> {
		const id = randomUUID()
		const { name = DEFAULT_NAMES[role], email = `${role}.${id.slice(0, 8)}@school.example` } =
			overrides
		const classIds = `{${classes.map((schoolClass) => schoolClass.id).join(",")}}`
		const variables = { id, email, name, role, classIds, passwordHash: PASSWORD_HASH }
		await this.server.executeSql(INSERT_USER, variables)
		return this.signIn({ email, password: PASSWORD })
	}

	/** The coordinator who creates classes, values, missions and patches. Created on first use. */
	getCoordinator(): Promise<TestUser> {
		this.coordinator ??= this.createUser("coordinator")
		return this.coordinator
	}

	async createClass(overrides: Partial<RequestBody<"/classes">> = {}) {
		const { api } = await this.getCoordinator()
		const body = { name: "Class 5A", term: "Spring", ...overrides }
		return api.send("post", "/classes", { body })
	}

	async createValue(overrides: Partial<RequestBody<"/values">> = {}) {
		const { api } = await this.getCoordinator()
		const body = { name: "Kindness", description: "Care for others.", order: 0, ...overrides }
		return api.send("post", "/values", { body })
	}

	async createMission(value: Identified, overrides: Partial<RequestBody<"/missions">> = {}) {
		const { api } = await this.getCoordinator()
		return api.send("post", "/missions", {
			body: {
				valueId: value.id,
				title: "Write a thank-you card",
				instructions: "Thank someone who helped you this week.",
				points: 20,
				proofTypes: ["text"],
				stageOrder: 0,
				...overrides,
			},
		})
	}

	async createPatch(value: Identified, overrides: Partial<RequestBody<"/patches">> = {}) {
		const { api } = await this.getCoordinator()
		const body = { valueId: value.id, name: "Kind Heart", ruleMissionsApproved: 1, ...overrides }
		return api.send("post", "/patches", { body })
	}

	/** By default the release opened an hour ago and has no due date. */
	createRelease(
		teacher: TestUser,
		mission: Identified,
		schoolClass: Identified,
		overrides: Partial<RequestBody<"/releases">> = {},
	) {
		const opensAt = new Date(Date.now() - HOUR_MS).toISOString()
		const body = { missionId: mission.id, classId: schoolClass.id, opensAt, ...overrides }
		return teacher.api.send("post", "/releases", { body })
	}

	createSubmission(
		student: TestUser,
		release: Identified,
		overrides: Partial<RequestBody<"/submissions">> = {},
	) {
		const body = { releaseId: release.id, text: "I made a card for my neighbour.", ...overrides }
		return student.api.send("post", "/submissions", { body })
	}

	reviewSubmission(
		teacher: TestUser,
		submission: Identified,
		body: RequestBody<"/submissions/{submission_id}/review"> = { outcome: "approve" },
	) {
		return teacher.api.send("post", "/submissions/{submission_id}/review", {
			path: { submission_id: submission.id },
			body,
		})
	}

	createPost(
		author: TestUser,
		schoolClass: Identified,
		overrides: Partial<RequestBody<"/posts">> = {},
	) {
		const body = { classId: schoolClass.id, text: "Good morning, everyone!", ...overrides }
		return author.api.send("post", "/posts", { body })
	}

	createComment(author: TestUser, post: Identified, text = "Well done!") {
		return author.api.send("post", "/posts/{post_id}/comments", {
			path: { post_id: post.id },
			body: { text },
		})
	}

	async uploadMedia(owner: TestUser, filePath: string) {
		const body = new FormData()
		body.append("file", new Blob([await readFile(filePath)]), path.basename(filePath))
		return owner.api.send("post", "/media", { body })
	}
}
