import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios"
import { createFakeServer } from "../../dev/fakeServer/createFakeServer"
import { startSession } from "../../dev/fakeServer/routes/session"
import { createRecordStore } from "../../services/storage/recordStore"
import type { Services } from "../../services/types"
import type { Profile } from "../../types/records"
import { createMemoryFileStore, createMemoryNetwork, createMemoryStorage } from "./memoryDevice"
import { createMemoryLinks } from "./memoryLinks"
import { createMemoryMediaPicker, createMemoryVideos } from "./memoryMedia"

/** Stands between the app and the fake server. `forward` passes the request on. */
type Interceptor = (
	config: InternalAxiosRequestConfig,
	forward: AxiosAdapter,
) => ReturnType<AxiosAdapter>

export type TestEnvironment = ReturnType<typeof createTestEnvironment>

/** A fake server with one class, and a phone that is online. */
export function createTestEnvironment() {
	const server = createFakeServer()
	const [student, classmate] = server.state.users.filter(({ role }) => role === "student")
	const network = createMemoryNetwork()
	const files = createMemoryFileStore()
	const interceptors = new Map<string, Interceptor>()
	/** Each request as "POST /posts", in order. */
	const requestLines: string[] = []

	const httpAdapter: AxiosAdapter = async (config) => {
		if (!network.isOnline) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK)
		const requestLine = `${config.method?.toUpperCase()} ${config.url}`
		requestLines.push(requestLine)
		const forward = server.connection.httpAdapter
		const interceptor = [...interceptors].find(([prefix]) => requestLine.startsWith(prefix))?.[1]
		return interceptor ? interceptor(config, forward) : forward(config)
	}

	const services = {
		...server.connection,
		httpAdapter,
		links: createMemoryLinks(),
		network,
		storage: createMemoryStorage(),
		files,
		mediaPicker: createMemoryMediaPicker(files),
		videos: createMemoryVideos(),
		prefetchImage: jest.fn(async () => true),
		haptics: { notifySuccess: jest.fn() },
		documents: {
			pickDocument: jest.fn(),
			shareDownload: jest.fn(async () => undefined),
			shareText: jest.fn(async () => undefined),
			printHtml: jest.fn(async () => undefined),
		},
	} satisfies Services

	/** Handles the requests that start with `prefix`. Returns the function that stops doing so. */
	function intercept(prefix: string, interceptor: Interceptor): () => void {
		interceptors.set(prefix, interceptor)
		return () => interceptors.delete(prefix)
	}

	return {
		services,
		state: server.state,
		sockets: server.sockets,
		requestLines,
		schoolClass: server.state.classes[0]!,
		student: student!,
		classmate: classmate!,
		teacher: server.state.users.find(({ role }) => role === "teacher")!,
		coordinator: server.state.users.find(({ role }) => role === "coordinator")!,
		intercept,
		respondWith: (prefix: string, status: number, data: unknown) =>
			intercept(prefix, async (config) => ({ status, data, statusText: "", headers: {}, config })),
		/** Leaves the phone as an earlier sign-in of `user` would. */
		saveCredentials: (user: Profile) =>
			createRecordStore(services.storage, "credentials").save(
				"current",
				startSession(server.state, user),
			),
	}
}
