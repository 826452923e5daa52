import path from "node:path"
import type { Page } from "@playwright/test"
import { ROOT_DIRECTORY } from "../../dev/scripts/environment"

export const PHOTO_PATH = path.join(ROOT_DIRECTORY, "e2e/fixtures/photo.jpg")
/** Three seconds of H.264. */
export const VIDEO_PATH = path.join(ROOT_DIRECTORY, "e2e/fixtures/video.mp4")

/** Presses the add button, chooses the gallery and picks the file at `filePath`. */
export async function attachFile(page: Page, filePath: string): Promise<void> {
	await page.getByRole("button", { name: /^Add a (photo|video)/ }).click()
	const fileChooser = page.waitForEvent("filechooser")
	await page.getByRole("button", { name: "Choose from gallery" }).click()
	await (await fileChooser).setFiles(filePath)
}
