import { act, waitFor } from "@testing-library/react-native"
import { useState, type ComponentType } from "react"
import { AttachmentField } from "../../components/media/AttachmentField"
import { useMediaPicker } from "../../hooks/useMediaPicker"
import { TAB_SCREENS } from "../../navigation/tabScreens"
import type { PreparationControls, PreparedMedia } from "../../services/types"
import type { DraftKey } from "../../types/drafts"
import type { LocalMedia } from "../../types/records"
import { attachMedia } from "../support/media"
import { renderApp } from "../support/renderApp"
import { type TestEnvironment } from "../support/testEnvironment"

export const DRAFT_KEY = "post:test"

/** Shows `component` as the first tab of the whole app. */
export async function renderInApp(
	environment: TestEnvironment,
	component: ComponentType,
	user = environment.student,
) {
	TAB_SCREENS.Mural = component
	await renderApp(environment, user)
}

export function PickerForm({ recoveryKey }: { recoveryKey?: DraftKey }) {
	const [value, setValue] = useState<LocalMedia | null>(null)
	const picker = useMediaPicker({
		mediaTypes: ["video", "photo"],
		maxDurationSec: 180,
		recoveryDraft: recoveryKey && { key: recoveryKey, defaultDraft: undefined },
		onPicked: setValue,
	})
	return <AttachmentField picker={picker} value={value} onRemove={() => setValue(null)} />
}

export function AttachmentForm() {
	return <PickerForm recoveryKey={DRAFT_KEY} />
}

export function listFileUris({ services }: TestEnvironment) {
	return [...services.files.uris]
}

/** Starts a video's preparation, which stays pending until `finish` is called. */
export async function startCompression(environment: TestEnvironment) {
	const { mediaPicker } = environment.services
	let controls!: PreparationControls
	let resolve!: (media: PreparedMedia) => void
	mediaPicker.prepareMedia.mockImplementationOnce((_media, preparationControls) => {
		controls = preparationControls
		return new Promise((resolvePromise) => (resolve = resolvePromise))
	})
	await attachMedia(environment, "video")
	await waitFor(() => expect(mediaPicker.prepareMedia).toHaveBeenCalled())
	const finish = () =>
		act(async () => resolve({ ...mediaPicker.createTemporaryMedia("video"), byteCount: 1 }))
	return { controls, finish }
}
