import type { TemporaryMedia } from "../../services/types"
import type { MediaType } from "../../types/records"
import { pressButton } from "./renderApp"
import type { TestEnvironment } from "./testEnvironment"

/** Presses the add button and picks a photo or a video from the gallery. */
export async function attachMedia(
	environment: TestEnvironment,
	mediaType: MediaType,
	overrides?: Partial<TemporaryMedia>,
): Promise<void> {
	environment.services.mediaPicker.setNextPick(mediaType, overrides)
	await pressButton(/^Add a (photo|video)/)
	await pressButton("Choose from gallery")
}
