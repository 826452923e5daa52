import { getDocumentAsync } from "expo-document-picker"
import { Image } from "expo-image"
import { printAsync } from "expo-print"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"
import { getErrorMessage } from "../../services/api/errors"
import { createNativeServices } from "../../services/device/nativeServices"
import { connectSocket } from "../../services/socket"
import type { Services, SocketListeners } from "../../services/types"
import { calls, entries, File } from "./mockFileSystem"

jest.mock("expo-file-system", () => jest.requireActual("./mockFileSystem"))
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))
jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => undefined) }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))
jest.mock("expo-image", () => ({
	Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn(), prefetch: jest.fn() },
}))
jest.mock("@react-native-async-storage/async-storage", () => ({}))
jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }))
jest.mock("axios", () => ({ create: jest.fn(), getAdapter: (name: string) => `${name} adapter` }))
jest.mock("../../services/device/mediaPicker", () => ({}))
jest.mock("react-native-compressor", () => ({}))
jest.mock("../../services/socket", () => ({ connectSocket: jest.fn() }))

const API_URL = "https://school.example"
const USER_DIRECTORY = "file:///documents/uploads/maya"
const SOURCE = { uri: `${API_URL}/file`, headers: { Authorization: "Bearer token" } }

let services: Services

beforeEach(() => {
	jest.clearAllMocks()
	entries.clear()
	calls.length = 0
	services = createNativeServices(`${API_URL}/`)
})

describe("native services", () => {
	test("a missing server address is an error that names the variable", () => {
		expect(() => createNativeServices(undefined)).toThrow("EXPO_PUBLIC_API_URL")
	})

	test("requests go through XHR to the address without its trailing slash", () => {
		expect(services).toMatchObject({ apiUrl: API_URL, httpAdapter: "xhr adapter" })
	})

	test("the socket connects to the same address", () => {
		const listeners: SocketListeners = { onConnect() {}, onReject() {}, onEvent() {} }

		services.connectSocket("token", listeners)

		expect(connectSocket).toHaveBeenCalledWith(API_URL, "token", listeners)
	})

	test("start-up deletes a partial video of the compressor, and no other cached file", () => {
		const partialUri = "file:///cache/0b8f4c1e-6f0a-4d55-9a41-3c2d7e9b5a10.mp4"
		entries.set(partialUri, 1).set("file:///cache/ImagePicker", 0)

		createNativeServices(API_URL)

		expect(calls).toEqual([["delete", partialUri]])
	})

	test("a prefetch sends the headers", async () => {
		await services.prefetchImage(SOURCE)

		expect(Image.prefetch).toHaveBeenCalledWith(SOURCE.uri, { headers: SOURCE.headers })
	})
})

describe("file store", () => {
	test("saving copies into the user's document directory", async () => {
		await services.files.saveFile("maya", "a.jpg", "file:///cache/source.jpg")

		expect(calls).toEqual([
			["create", USER_DIRECTORY, { intermediates: true, idempotent: true }],
			["copy", "file:///cache/source.jpg", services.files.getUri("maya", "a.jpg")],
		])
	})

	test("each user lists only their own files", async () => {
		entries.set(USER_DIRECTORY, 0).set(`${USER_DIRECTORY}/a.jpg`, 1)

		expect(await services.files.listFileNames("maya")).toEqual(["a.jpg"])
		expect(await services.files.listFileNames("theo")).toEqual([])
	})

	test("deleting skips a missing file", async () => {
		entries.set(`${USER_DIRECTORY}/a.jpg`, 1)

		await services.files.deleteFile("maya", "a.jpg")
		await services.files.deleteFile("maya", "missing.jpg")

		expect(calls).toEqual([["delete", `${USER_DIRECTORY}/a.jpg`]])
	})

	test("a form gets a part that streams from disk", async () => {
		const form = new FormData()
		const append = jest.spyOn(form, "append").mockImplementation()
		entries.set("file:///a.jpg", 1)

		await services.files.appendToForm(form, {
			uri: "file:///a.jpg",
			name: "a.jpg",
			mimeType: "image/jpeg",
		})

		expect(append).toHaveBeenCalledWith("file", {
			uri: "file:///a.jpg",
			name: "a.jpg",
			type: "image/jpeg",
		})
	})

	test("a missing file is not added to a form", async () => {
		const file = { uri: "file:///a.jpg", name: "a.jpg", mimeType: "image/jpeg" }

		await expect(services.files.appendToForm(new FormData(), file)).rejects.toThrow(file.uri)
	})

	test("clearing caches deletes cached images, picker files and posters", async () => {
		entries.set("file:///cache/ImagePicker", 0).set("file:///cache/thumbnails", 0)

		await services.files.clearCaches()

		expect(Image.clearMemoryCache).toHaveBeenCalled()
		expect(Image.clearDiskCache).toHaveBeenCalled()
		expect(calls).toEqual([...entries.keys()].map((uri) => ["delete", uri]))
	})
})

describe("documents", () => {
	test("a picked document without a type gets the generic one", async () => {
		const asset = { uri: "file:///roster", name: "roster", lastModified: 0 }
		jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] })

		const file = await services.documents.pickDocument(["text/csv"])

		expect(getDocumentAsync).toHaveBeenCalledWith({ type: ["text/csv"] })
		expect(file).toEqual({ uri: asset.uri, name: asset.name, mimeType: "application/octet-stream" })
	})

	test("a cancelled pick resolves with null", async () => {
		jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

		expect(await services.documents.pickDocument([])).toBeNull()
	})

	test("a download's name is not read as a path", async () => {
		await services.documents.shareDownload(SOURCE, "5/A #1.csv", "text/csv")

		expect(shareAsync).toHaveBeenLastCalledWith(
			"file:///cache/Transfers/5-A-1.csv",
			expect.any(Object),
		)
	})

	test("a download sends the headers, then opens the share sheet", async () => {
		const fileUri = "file:///cache/Transfers/points.csv"

		await services.documents.shareDownload(SOURCE, "points.csv", "text/csv")

		const options = { headers: SOURCE.headers, idempotent: true }
		expect(calls.at(-1)).toEqual(["download", SOURCE.uri, fileUri, options])
		expect(shareAsync).toHaveBeenCalledWith(fileUri, { mimeType: "text/csv" })
	})

	test("a failed download has a message for the user", async () => {
		jest
			.spyOn(File, "downloadFileAsync")
			.mockRejectedValueOnce(new Error("response has status 502"))

		const download = services.documents.shareDownload(SOURCE, "points.csv", "text/csv")

		expect(await download.catch(getErrorMessage)).toMatch("The file didn’t download")
	})

	test("text goes to the share sheet", async () => {
		const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" })

		await services.documents.shareText("ABCD")

		expect(share).toHaveBeenCalledWith({ message: "ABCD" })
	})

	test("HTML goes to the print dialog", async () => {
		await services.documents.printHtml("<p>Card</p>")

		expect(printAsync).toHaveBeenCalledWith({ html: "<p>Card</p>", margins: expect.any(Object) })
	})

	test("closing the print dialog on iOS is not an error", async () => {
		jest.mocked(printAsync).mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" })

		await expect(services.documents.printHtml("")).resolves.toBeUndefined()
	})

	test("any other print failure rejects", async () => {
		jest.mocked(printAsync).mockRejectedValueOnce(new Error("No printer"))

		await expect(services.documents.printHtml("")).rejects.toThrow("No printer")
	})
})
