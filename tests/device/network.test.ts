import NetInfo, { type NetInfoState } from "@react-native-community/netinfo"
import { AppState } from "react-native"
import { createApiClient } from "../../services/api/client"
import {
	createNetworkStatus,
	OFFLINE_CHECK_INTERVAL_MS,
	ONLINE_CHECK_INTERVAL_MS,
} from "../../services/device/network"

jest.mock("@react-native-community/netinfo", () => ({
	configure: jest.fn(),
	addEventListener: jest.fn(() => jest.fn()),
}))

const HEALTHY_RESPONSE = { status: 200, data: { service: "kindpatch" } }

const httpAdapter = jest.fn()
const listener = jest.fn()
let unsubscribe: () => void

async function emitNetworkChange(state: Partial<NetInfoState> = {}): Promise<void> {
	jest.mocked(NetInfo.addEventListener).mock.calls[0]![0](state as NetInfoState)
	await jest.advanceTimersByTimeAsync(0)
}

beforeEach(() => {
	jest.clearAllMocks()
	httpAdapter.mockResolvedValue(HEALTHY_RESPONSE)
	const api = createApiClient({ apiUrl: "https://school.example", httpAdapter })
	unsubscribe = createNetworkStatus(api).subscribe(listener)
})

test("NetInfo's own polling is turned off", () => {
	expect(jest.mocked(NetInfo.configure).mock.calls[0]![0].reachabilityShouldRun?.()).toBe(false)
})

test("a network without internet is online when the server answers", async () => {
	await emitNetworkChange({ isInternetReachable: false })

	expect(listener.mock.calls).toEqual([[true]])
})

test.each([
	["a captive portal's page", { status: 200, data: "<html>Sign in to Wi-Fi</html>" }],
	["another service's JSON", { status: 200, data: { status: "ok" } }],
	["a proxy's error", { status: 502, data: "" }],
])("%s counts as offline", async (_description, response) => {
	httpAdapter.mockResolvedValue(response)

	await emitNetworkChange()

	expect(listener.mock.calls).toEqual([[false]])
})

test("the server's return is reported after the offline interval", async () => {
	httpAdapter.mockRejectedValueOnce(new Error("Network Error"))
	await emitNetworkChange()

	await jest.advanceTimersByTimeAsync(OFFLINE_CHECK_INTERVAL_MS)

	expect(listener.mock.calls).toEqual([[false], [true]])
})

test("returning to the foreground checks at once", async () => {
	jest.mocked(AppState.addEventListener).mock.calls[0]![1]("active")
	await jest.advanceTimersByTimeAsync(0)

	expect(listener.mock.calls).toEqual([[true]])
})

test("a check that fails after a newer one succeeded is ignored", async () => {
	let rejectRequest!: (error: Error) => void
	httpAdapter.mockReturnValueOnce(new Promise((_resolve, reject) => (rejectRequest = reject)))
	await emitNetworkChange()
	await emitNetworkChange()

	rejectRequest(new Error("Network Error"))
	await jest.advanceTimersByTimeAsync(0)

	expect(listener.mock.calls).toEqual([[true]])
})

test("unsubscribing stops the checks", async () => {
	await emitNetworkChange()

	unsubscribe()
	await jest.advanceTimersByTimeAsync(ONLINE_CHECK_INTERVAL_MS)

	expect(httpAdapter).toHaveBeenCalledTimes(1)
})
