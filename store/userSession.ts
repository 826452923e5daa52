import { createEmitter } from "../helpers/emitter"
import { createApiClient, type ApiClient } from "../services/api/client"
import { ignoreStorageError } from "../services/api/errors"
import { openReadCache, type ReadCache } from "../services/storage/readCache"
import { createRecordStore } from "../services/storage/recordStore"
import type { Services, Unsubscribe } from "../services/types"
import type { Profile, Schemas } from "../types/records"
import { activeClassSlice } from "./activeClassSlice"
import { clearPendingImports } from "./captureRecovery"
import { openDrafts, type Drafts } from "./drafts"
import { networkSlice } from "./networkSlice"
import { startRealtime, type Realtime } from "./realtime"
import type { SessionEvent, SessionEvents } from "./sessionEvents"
import { openUploadQueue, type UploadQueue } from "./uploadQueue/queue"
import { createUserFiles, type UserFiles } from "./userFiles"
import { createUserStore, type UserStore } from "./userStore"

const ACTIVE_CLASS_ID = "activeClass"

export type Credentials = Schemas["SignInResult"]

/** Everything that belongs to one signed-in user. */
export interface UserSession {
	/** The profile as it was at sign-in. `useProfile` has the current one. */
	initialProfile: Profile
	api: ApiClient
	store: UserStore
	cache: ReadCache
	events: SessionEvents
	queue: UploadQueue
	drafts: Drafts
	files: UserFiles
	/** Refetches the mounted reads whose URL starts with one of `urlPrefixes`. */
	invalidate(...urlPrefixes: string[]): Promise<void>
	selectClass(classId: string): void
	followClass(classId: string): void
	/** For a media import, which outlives its form and the session. `discardWork` aborts it. */
	createImportController(): AbortController
	start(): void
	stop(): void
	clearCaches(): Promise<void>
	discardWork(): Promise<void>
}

export async function openUserSession(
	services: Services,
	{ accessToken, user }: Credentials,
	onUnauthorized: () => void,
): Promise<UserSession> {
	const { storage } = services
	const api = createApiClient(services, { accessToken, onUnauthorized })
	const store = createUserStore()
	const events = createEmitter<SessionEvent>()
	const files = createUserFiles(services.files, api, user.id, store)
	const preferences = createRecordStore<string>(storage, `users/${user.id}/preferences`)
	const [cache, drafts, savedPreferences] = await Promise.all([
		openReadCache(storage, user.id),
		openDrafts(storage, user.id, store, files),
		preferences.loadAll(),
	])
	const queue = await openUploadQueue({
		storage,
		userId: user.id,
		store,
		api,
		files,
		drafts,
		events,
	})
	const savedClassId = savedPreferences.get(ACTIVE_CLASS_ID)
	if (savedClassId) store.dispatch(activeClassSlice.actions.classSelected(savedClassId))
	// Raw rows are searched, so that a record that this release cannot read keeps its file.
	const rawRows = await Promise.all([drafts.loadRawRows(), queue.loadRawRows()])
	await files.releaseUnreferenced(rawRows.flat())

	const discardController = new AbortController()
	let realtime: Realtime | undefined
	let unsubscribeFromNetwork: Unsubscribe | undefined
	const invalidate = (...urlPrefixes: string[]) => events.emit({ type: "invalidated", urlPrefixes })

	function handleNetworkStatus(isOnline: boolean): void {
		if (isOnline === store.getState().network.isOnline) return
		store.dispatch(networkSlice.actions.statusChanged(isOnline))
		if (!isOnline) return
		queue.start()
		void invalidate("/")
	}

	return {
		initialProfile: user,
		api,
		store,
		cache,
		events,
		queue,
		drafts,
		files,
		invalidate,
		selectClass(classId) {
			store.dispatch(activeClassSlice.actions.classSelected(classId))
			// If this is not saved, the next start opens the first class.
			preferences.save(ACTIVE_CLASS_ID, classId).catch(ignoreStorageError)
		},
		followClass: (classId) => realtime?.followClass(classId),
		createImportController() {
			const controller = new AbortController()
			if (discardController.signal.aborted) controller.abort()
			discardController.signal.addEventListener("abort", () => controller.abort())
			return controller
		},
		start() {
			unsubscribeFromNetwork = services.network.subscribe(handleNetworkStatus)
			realtime = startRealtime(services, accessToken, events)
			queue.start()
		},
		stop() {
			unsubscribeFromNetwork?.()
			realtime?.stop()
			queue.stop()
			cache.close()
		},
		async clearCaches() {
			await Promise.all([cache.clear(), preferences.clear(), services.files.clearCaches()])
		},
		async discardWork() {
			discardController.abort()
			await Promise.all([queue.clear(), drafts.clear(), clearPendingImports(storage, user.id)])
			await files.deleteAll()
		},
	}
}
