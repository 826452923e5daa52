import { createEmitter } from "../helpers/emitter"
import { createApiClient, type ApiClient } from "../services/api/client"
import { createRecordStore } from "../services/storage/recordStore"
import type { Services } from "../services/types"
import { openUserSession, type Credentials, type UserSession } from "./userSession"

const CREDENTIALS_ID = "current"

export interface AuthSnapshot {
	session: UserSession | null
	/** The server ended the last session, so the sign-in screen explains why it is shown. */
	hasSessionExpired: boolean
}

/** What outlives a user: the services, and who is signed in. */
export interface AppRuntime {
	services: Services
	anonymousApi: ApiClient
	getSnapshot(): AuthSnapshot
	subscribe(listener: () => void): () => void
	/** Does nothing while a user is signed in, so a late response cannot replace their session. */
	signIn(credentials: Credentials): Promise<void>
	/** Unsent work stays on the phone for its author unless `shouldDiscardWork` is set. */
	signOut(options: { shouldDiscardWork: boolean }): Promise<void>
	/** Stops all activity and keeps what is stored, as closing the app does. */
	stop(): void
}

export async function startAppRuntime(services: Services): Promise<AppRuntime> {
	const credentialRecords = createRecordStore<Credentials>(services.storage, "credentials")
	const changes = createEmitter<void>()
	let snapshot: AuthSnapshot = { session: null, hasSessionExpired: false }
	let lastTransition: Promise<unknown> = Promise.resolve()

	function setSnapshot(nextSnapshot: AuthSnapshot): void {
		snapshot = nextSnapshot
		void changes.emit()
	}

	async function endSession(session: UserSession, hasSessionExpired: boolean): Promise<void> {
		// A late 401 for an earlier user must not sign out the current one.
		if (snapshot.session !== session) return
		session.stop()
		setSnapshot({ session: null, hasSessionExpired })
		lastTransition = Promise.allSettled([credentialRecords.clear(), session.clearCaches()])
		await lastTransition
	}

	async function startSession(credentials: Credentials): Promise<void> {
		const session: UserSession = await openUserSession(services, credentials, () =>
			endSession(session, true),
		)
		setSnapshot({ session, hasSessionExpired: false })
		session.start()
	}

	const savedCredentials = (await credentialRecords.loadAll()).get(CREDENTIALS_ID)
	if (savedCredentials) await startSession(savedCredentials)

	return {
		services,
		anonymousApi: createApiClient(services),
		getSnapshot: () => snapshot,
		subscribe: changes.subscribe,
		signIn(credentials) {
			const transition = lastTransition.then(async () => {
				if (snapshot.session) return
				await credentialRecords.save(CREDENTIALS_ID, credentials)
				await startSession(credentials)
			})
			lastTransition = transition.catch(() => undefined)
			return transition
		},
		async signOut({ shouldDiscardWork }) {
			const { session } = snapshot
			if (!session) return
			// Offline, the token is still deleted here and the server's session expires by itself.
			session.api.request("post", "/auth/logout").catch(() => undefined)
			await endSession(session, false)
			if (!shouldDiscardWork) return
			lastTransition = session.discardWork().catch(() => undefined)
			await lastTransition
		},
		stop: () => snapshot.session?.stop(),
	}
}
