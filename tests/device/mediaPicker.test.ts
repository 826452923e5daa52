import { ImageManipulator } from "expo-image-manipulator"
import {
	getPendingResultAsync,
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
	type CameraPermissionResponse,
} from "expo-image-picker"
import { openSettings } from "expo-linking"
import { createVideoThumbnail, Video } from "react-native-compressor"
import { mediaPicker } from "../../services/device/mediaPicker"
import { videos } from "../../services/device/videos"
import type { TemporaryMedia } from "../../services/types"
import { calls, entries } from "./mockFileSystem"

jest.mock("expo-file-system", () => jest.requireActual("./mockFileSystem"))
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }))
jest.mock("expo-image-picker", () => ({
	getPendingResultAsync: jest.fn(),
	launchCameraAsync: jest.fn(),
	launchImageLibraryAsync: jest.fn(),
	requestCameraPermissionsAsync: jest.fn(),
}))
jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg", PNG: "png" },
}))
jest.mock("react-native-compressor", () => ({
	Video: { compress: jest.fn(), cancelCompression: jest.fn() },
	createVideoThumbnail: jest.fn(),
}))

const MEBIBYTE = 2 ** 20
const OUTPUT_URI = "file:///cache/output"
const ASSET = { uri: "file:///cache/source", width: 1920, height: 1080 }
const PHOTO: TemporaryMedia = {
	...ASSET,
	mediaType: "photo",
	mimeType: "image/heic",
	durationSec: null,
}
const VIDEO: TemporaryMedia = {
	...ASSET,
	mediaType: "video",
	mimeType: "video/quicktime",
	durationSec: 60,
}
const controls = { signal: new AbortController().signal, onProgress: jest.fn() }

beforeEach(() => {
	jest.resetAllMocks()
	entries.clear()
	entries.set(ASSET.uri, 500 * MEBIBYTE).set(OUTPUT_URI, 1234)
	calls.length = 0
})

describe("picking", () => {
	function setCameraPermission(granted: boolean) {
		jest
			.mocked(requestCameraPermissionsAsync)
			.mockResolvedValue({ granted } as CameraPermissionResponse)
	}

	test("the gallery opens without a permission request", async () => {
		jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null })

		const result = await mediaPicker.pickMedia({
			source: "gallery",
			mediaTypes: ["photo", "video"],
		})

		expect(result).toBe("cancelled")
		expect(requestCameraPermissionsAsync).not.toHaveBeenCalled()
		expect(launchImageLibraryAsync).toHaveBeenCalledWith({
			mediaTypes: ["images", "videos"],
			videoMaxDuration: 0,
			shouldDownloadFromNetwork: true,
		})
	})

	function recordVideo() {
		setCameraPermission(true)
		const asset = { ...ASSET, type: "video" as const, mimeType: VIDEO.mimeType, duration: 60_000 }
		jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets: [asset] })
		return mediaPicker.pickMedia({ source: "camera", mediaTypes: ["video"], maxDurationSec: 180 })
	}

	test("a recording is limited to the maximum duration", async () => {
		await recordVideo()

		expect(launchCameraAsync).toHaveBeenCalledWith(
			expect.objectContaining({ mediaTypes: ["videos"], videoMaxDuration: 180 }),
		)
	})

	test("a recording's duration is converted to seconds", async () => {
		expect(await recordVideo()).toEqual(VIDEO)
	})

	test("a denied permission does not open the camera", async () => {
		setCameraPermission(false)

		expect(await mediaPicker.pickMedia({ source: "camera", mediaTypes: ["photo"] })).toBe("denied")
		expect(launchCameraAsync).not.toHaveBeenCalled()
	})

	test("a storage permission refused on Android 9 counts as denied", async () => {
		setCameraPermission(true)
		jest.mocked(launchCameraAsync).mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" })

		expect(await mediaPicker.pickMedia({ source: "camera", mediaTypes: ["photo"] })).toBe("denied")
	})

	test("any other picker failure rejects", async () => {
		jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error("No activity"))

		const result = mediaPicker.pickMedia({ source: "gallery", mediaTypes: ["photo"] })

		await expect(result).rejects.toThrow("No activity")
	})

	test.each([
		[
			{ canceled: false as const, assets: [ASSET] },
			{ ...PHOTO, mimeType: "image/jpeg" },
		],
		[{ code: "ERR_FAILED", message: "Failed" }, null],
		[null, null],
	])("the pending result %j becomes %j", async (result, expected) => {
		jest.mocked(getPendingResultAsync).mockResolvedValue(result)

		expect(await mediaPicker.getPendingMedia()).toEqual(expected)
	})

	test("the settings link opens the app's system settings", async () => {
		await mediaPicker.openPermissionSettings()

		expect(openSettings).toHaveBeenCalledWith()
	})

	test("deleting a temporary file skips a missing one", () => {
		mediaPicker.deleteTemporaryFile(ASSET.uri)
		mediaPicker.deleteTemporaryFile("file:///cache/missing")

		expect(calls).toEqual([["delete", ASSET.uri]])
	})
})

describe("photos", () => {
	function mockDecodedImage(width: number, height: number) {
		const saveAsync = jest.fn(async () => ({ uri: OUTPUT_URI, width: 800, height: 600 }))
		const context = {
			resize: jest.fn(),
			release: jest.fn(),
			renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
		}
		;(ImageManipulator.manipulate as jest.Mock).mockReturnValue(context)
		return { saveAsync, resize: context.resize }
	}

	test.each([
		[4032, 3024, [[{ width: 1600 }]]],
		[3024, 4032, [[{ height: 1600 }]]],
		[1600, 900, []],
	])(
		"a decoded size of %i x %i gives the resize calls %j",
		async (width, height, expectedCalls) => {
			const { resize } = mockDecodedImage(width, height)

			await mediaPicker.prepareMedia(PHOTO, controls)

			expect(resize.mock.calls).toEqual(expectedCalls)
		},
	)

	test.each([
		["image/heic", "jpeg"],
		["image/jpeg", "jpeg"],
		["image/png", "png"],
	])("%s is encoded as %s, and the output is measured", async (mimeType, format) => {
		const { saveAsync } = mockDecodedImage(800, 600)

		const output = await mediaPicker.prepareMedia({ ...PHOTO, mimeType }, controls)

		expect(saveAsync).toHaveBeenCalledWith({ format, compress: 0.8 })
		expect(output).toMatchObject({
			uri: OUTPUT_URI,
			mimeType: `image/${format}`,
			width: 800,
			byteCount: 1234,
		})
	})
})

describe("videos", () => {
	async function getCompressionOptions(durationSec: number | null, signal = controls.signal) {
		jest.mocked(Video.compress).mockResolvedValue(OUTPUT_URI)
		await mediaPicker.prepareMedia({ ...VIDEO, durationSec }, { ...controls, signal })
		return jest.mocked(Video.compress).mock.calls[0]![1]!
	}

	test.each([60, null])("a duration of %s s gives 1,280 px at 2.5 Mbit/s", async (durationSec) => {
		await getCompressionOptions(durationSec)

		expect(Video.compress).toHaveBeenCalledWith(
			VIDEO.uri,
			{
				compressionMethod: "manual",
				maxSize: 1280,
				bitrate: 2_500_000,
				progressDivider: 1,
				getCancellationId: expect.any(Function),
			},
			controls.onProgress,
		)
	})

	test.each([180, 600, 2400])("%i s of video and audio fit in 100 MiB", async (durationSec) => {
		const { bitrate = Infinity } = await getCompressionOptions(durationSec)

		expect(((bitrate + 128_000) * durationSec) / 8).toBeLessThan(90 * MEBIBYTE)
	})

	test("the bitrate does not exceed the source's", async () => {
		entries.set(VIDEO.uri, 3_000_000)

		expect(await getCompressionOptions(60)).toMatchObject({ bitrate: 400_000 })
	})

	test("an abort cancels the compression", async () => {
		const controller = new AbortController()
		const { getCancellationId } = await getCompressionOptions(60, controller.signal)
		getCancellationId?.("job-1")

		controller.abort()

		expect(Video.cancelCompression).toHaveBeenCalledWith("job-1")
	})

	test.each([
		[OUTPUT_URI, "video/mp4", 1234],
		[VIDEO.uri, "video/quicktime", 500 * MEBIBYTE],
	])("the compressor's result %s is described as %s", async (uri, mimeType, byteCount) => {
		jest.mocked(Video.compress).mockResolvedValue(uri)

		expect(await mediaPicker.prepareMedia(VIDEO, controls)).toMatchObject({
			uri,
			mimeType,
			byteCount,
		})
	})

	test.each(["/cache/poster.jpeg", "file:///cache/poster.jpeg"])(
		"the poster at %s gets a file URI",
		async (path) => {
			jest
				.mocked(createVideoThumbnail)
				.mockResolvedValue({ path, size: 1, mime: "", width: 1, height: 1 })

			expect(await videos.createPoster(VIDEO.uri)).toBe("file:///cache/poster.jpeg")
		},
	)

	test("the player gets the headers, and no token in its URI", async () => {
		const source = { uri: "https://school.example/media/1", headers: { Authorization: "Bearer a" } }

		expect(await videos.resolveSource(source)).toEqual(source)
	})
})
