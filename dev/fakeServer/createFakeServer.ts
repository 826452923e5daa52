import type { AxiosAdapter, InternalAxiosRequestConfig } from "axios"
import uuid from "react-native-uuid"
import { deriveRecordId } from "../../helpers/recordIds"
import type { ServerConnection } from "../../services/types"
import { createFakeSockets, type FakeSockets } from "./fakeSockets"
import { FakeRefusal, type FakeRequest } from "./route"
import { FAKE_ROUTES } from "./routes"
import { createFakeState, type FakeState } from "./state"

const FAKE_API_URL = "https://kindpatch.invalid"
const INVALID_TOKEN = new FakeRefusal(401, "invalid_token", "The access token is not valid")

interface FakeResponse {
	status: number
	data: unknown
}

interface FakeServer {
	state: FakeState
	sockets: FakeSockets
	connection: ServerConnection
}

/** An in-memory server behind an axios adapter. Permissions and races are the real server's. */
export function createFakeServer(): FakeServer {
	const state = createFakeState()
	const sockets = createFakeSockets(state)
	const resultsByRecordId = new Map<string, unknown>()

	function handleRequest({ method, url = "", headers, data }: InternalAxiosRequestConfig): unknown {
		const { pathname, searchParams } = new URL(url, FAKE_API_URL)
		const route = FAKE_ROUTES.find((each) => each.method === method && each.pattern.test(pathname))
		if (!route) throw new FakeRefusal(404, "not_found", `No fake route matches ${method} ${url}`)

		const accessToken = String(headers.get("Authorization")).replace("Bearer ", "")
		const user = state.users.find(({ id }) => id === state.userIdsByToken.get(accessToken))
		if (headers.has("Authorization") && !user) throw INVALID_TOKEN
		const idempotencyKey = headers.get("Idempotency-Key")
		const recordId =
			user && idempotencyKey ? deriveRecordId(user.id, String(idempotencyKey)) : uuid.v4()
		if (resultsByRecordId.has(recordId)) return resultsByRecordId.get(recordId)

		const request: FakeRequest = {
			state,
			get user() {
				if (!user) throw INVALID_TOKEN
				return user
			},
			accessToken,
			path: { ...route.pattern.exec(pathname)?.groups },
			query: Object.fromEntries(searchParams),
			body: typeof data === "string" ? JSON.parse(data) : data,
			recordId,
			emit: sockets.emit,
		}
		const result = route.handle(request as FakeRequest<never>)
		if (idempotencyKey) resultsByRecordId.set(recordId, result)
		return result
	}

	function createResponse(config: InternalAxiosRequestConfig): FakeResponse {
		try {
			const result = handleRequest(config)
			return { status: result === undefined ? 204 : 200, data: JSON.stringify(result) }
		} catch (error) {
			if (!(error instanceof FakeRefusal)) throw error
			const { status, code, message, fieldErrors } = error
			return { status, data: JSON.stringify({ code, message, fieldErrors }) }
		}
	}

	const httpAdapter: AxiosAdapter = async (config) => ({
		...createResponse(config),
		statusText: "",
		headers: {},
		config,
	})
	const connection = { apiUrl: FAKE_API_URL, httpAdapter, connectSocket: sockets.connectSocket }
	return { state, sockets, connection }
}
