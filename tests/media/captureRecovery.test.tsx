import { screen, waitFor } from "@testing-library/react-native"
import { useState } from "react"
import { Button } from "../../components/ui/Button"
import { createRecordStore } from "../../services/storage/recordStore"
import type { Draft, DraftKey } from "../../types/drafts"
import { pressButton, pressButtons, pressTab, restartApp } from "../support/renderApp"
import { createTestEnvironment, type TestEnvironment } from "../support/testEnvironment"
import {
	AttachmentForm,
	DRAFT_KEY,
	listFileUris,
	PickerForm,
	renderInApp,
	startCompression,
} from "./support"

let environment: TestEnvironment
let mediaPicker: TestEnvironment["services"]["mediaPicker"]

beforeEach(() => {
	environment = createTestEnvironment()
	mediaPicker = environment.services.mediaPicker
})

function ClosableForm({ recoveryKey }: { recoveryKey?: DraftKey }) {
	const [isOpen, setIsOpen] = useState(true)
	return (
		<>
			<Button label="Close form" onPress={() => setIsOpen(false)} />
			{isOpen && <PickerForm recoveryKey={recoveryKey} />}
		</>
	)
}

function openDraftStore(userId = environment.student.id) {
	return createRecordStore<Draft>(environment.services.storage, `users/${userId}/drafts`)
}

/** Kills the app while the camera is open. The photo is the pending result of the next start. */
async function interruptCapture() {
	mediaPicker.pickMedia.mockReturnValueOnce(new Promise(() => undefined))
	await renderInApp(environment, AttachmentForm)
	await pressButton("Add a photo or video")
	await pressButton("Take a photo")
	await waitFor(() => expect(mediaPicker.pickMedia).toHaveBeenCalled())
	screen.unmount()
	mediaPicker.getPendingMedia.mockResolvedValueOnce(mediaPicker.createTemporaryMedia("photo"))
}

test("an interrupted capture joins its draft's text at the next start", async () => {
	await openDraftStore().save(DRAFT_KEY, { text: "My bean", attachment: null })
	await interruptCapture()

	await renderInApp(environment, () => <Button label="Other screen" />)

	await screen.findByText("We kept your photo. It is waiting in your post.")
	const draft = (await openDraftStore().loadAll()).get(DRAFT_KEY)
	expect(draft).toMatchObject({ text: "My bean", attachment: { mediaType: "photo" } })
})

test("a recovered capture appears in its form if that is already open", async () => {
	await interruptCapture()

	await renderInApp(environment, AttachmentForm)

	expect(await screen.findByRole("button", { name: "Open attached photo" })).toBeOnTheScreen()
})

test("another user's capture is deleted", async () => {
	await interruptCapture()

	await renderInApp(environment, AttachmentForm, environment.classmate)

	await waitFor(() => expect(listFileUris(environment)).toEqual([]))
	expect(await openDraftStore(environment.classmate.id).loadAll()).toEqual(new Map())
})

test("a compression that the app did not survive is repeated at the next start", async () => {
	await renderInApp(environment, AttachmentForm)
	await startCompression(environment)
	screen.unmount()

	await renderInApp(environment, AttachmentForm)

	expect(await screen.findByRole("button", { name: "Play attached video" })).toBeOnTheScreen()
})

test("a cancelled compression is not kept for the next start", async () => {
	await renderInApp(environment, AttachmentForm)
	await startCompression(environment)

	await pressButtons("Cancel", "Remove")

	expect([...environment.services.storage.rows.keys()].join()).not.toContain("/imports/")
})

test("a compression that outlives its form ends in the draft", async () => {
	await renderInApp(environment, () => <ClosableForm recoveryKey="submission:test" />)
	const { finish } = await startCompression(environment)

	await pressButton("Close form")
	await finish()

	await screen.findByText("We kept your video. It is waiting in your mission.")
	expect((await openDraftStore().loadAll()).get("submission:test")?.attachment).toBeTruthy()
})

test("closing a form without a draft aborts its compression", async () => {
	await renderInApp(environment, ClosableForm)
	const { controls } = await startCompression(environment)

	await pressButton("Close form")

	expect(controls.signal.aborted).toBe(true)
})

describe("signing out during a compression", () => {
	async function signOut(buttonName: RegExp) {
		await pressTab("Profile")
		await pressButtons("Sign out", buttonName)
		await screen.findByRole("button", { name: "Sign in" })
	}

	// A sign-out offers to discard only if there is unsent work.
	beforeEach(() => openDraftStore().save(DRAFT_KEY, { text: "My bean", attachment: null }))

	test("discarding leaves no draft and no file", async () => {
		await renderInApp(environment, AttachmentForm)
		const { finish } = await startCompression(environment)

		await signOut(/^Discard and sign out/)
		await finish()

		expect([...environment.services.storage.rows.keys(), ...listFileUris(environment)]).toEqual([])
	})

	test("discarding aborts a compression that was resumed at start-up", async () => {
		await renderInApp(environment, AttachmentForm)
		await startCompression(environment)
		mediaPicker.prepareMedia.mockReturnValueOnce(new Promise(() => undefined))
		await restartApp(environment)

		await signOut(/^Discard and sign out/)

		expect(mediaPicker.prepareMedia.mock.calls[1]![1].signal.aborted).toBe(true)
	})

	test("keeping puts the video in its author's draft", async () => {
		await renderInApp(environment, AttachmentForm)
		const { finish } = await startCompression(environment)

		await signOut(/^Keep and sign out/)
		await finish()

		const draft = (await openDraftStore().loadAll()).get(DRAFT_KEY)
		expect(draft).toMatchObject({ text: "My bean", attachment: { mediaType: "video" } })
	})
})
