import { AxiosError, CanceledError } from "axios"
import { startAppRuntime, type AppRuntime } from "../../store/appRuntime"
import type { LocalMedia } from "../../types/records"
import { createTestEnvironment } from "../support/testEnvironment"

export const PICKED_PHOTO_URI = "file:///cache/picked.jpg"

export const dropConnection = () => Promise.reject(new AxiosError("Network Error"))
export const neverRespond = () => new Promise<never>(() => undefined)

/** Runs every pending promise, and every timer that is due within `durationMs`. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs)

export type QueueHarness = Awaited<ReturnType<typeof createQueueHarness>>

/** A signed-in student's runtime without any screens. */
export async function createQueueHarness() {
	const environment = createTestEnvironment()
	await environment.saveCredentials(environment.student)
	let runtime: AppRuntime = await startAppRuntime(environment.services)
	const getSession = () => runtime.getSnapshot().session!

	return {
		...environment,
		getRuntime: () => runtime,
		getSession,
		listItems: () => getSession().store.getState().uploadQueue.items,
		/** The texts of the server's posts, oldest first. */
		listPostTexts: () => environment.state.posts.map(({ text }) => text).reverse(),
		/** Lets the server apply the requests that start with `prefix`, and drops its responses. */
		loseResponses(prefix: string) {
			return environment.intercept(prefix, (config, forward) =>
				forward(config).then(dropConnection),
			)
		},
		/** Makes an upload report progress every `intervalMs`, `stepCount` times, and then succeed. */
		slowDownUploads(stepCount: number, intervalMs: number) {
			return environment.intercept("POST /media", async (config, forward) => {
				for (let step = 1; step <= stepCount; step++) {
					await new Promise((resolve, reject) => {
						setTimeout(resolve, intervalMs)
						config.signal?.addEventListener?.("abort", () => reject(new CanceledError()))
					})
					const progress = step / stepCount
					config.onUploadProgress?.({ progress, loaded: step, bytes: 1, lengthComputable: true })
				}
				return forward(config)
			})
		},
		async restartApp() {
			runtime.stop()
			runtime = await startAppRuntime(environment.services)
			await advanceTime()
		},
		pickPhoto() {
			environment.services.files.uris.add(PICKED_PHOTO_URI)
			return getSession().files.saveMedia(PICKED_PHOTO_URI, {
				mediaType: "photo",
				mimeType: "image/jpeg",
				width: 400,
				height: 300,
				durationSec: null,
			})
		},
		async queuePost(text: string, attachment: LocalMedia | null = null) {
			const classId = environment.schoolClass.id
			const item = await getSession().queue.enqueue({
				type: "createPost",
				classId,
				text,
				attachment,
			})
			await advanceTime()
			return item
		},
	}
}
