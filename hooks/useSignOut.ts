import { formatCount } from "../helpers/text"
import { WRITE_RULES } from "../helpers/writes"
import { useAppRuntime } from "./useAppRuntime"
import { useConfirm } from "./useOverlays"
import { useSession } from "./useSession"

/** Returns the function that asks, then signs out. It names any unsent work that would be lost. */
export function useSignOut(): () => Promise<void> {
	const { signOut } = useAppRuntime()
	const { store } = useSession()
	const confirm = useConfirm()

	return async function confirmSignOut() {
		const { drafts, uploadQueue } = store.getState()
		const unsentItems = uploadQueue.items.filter(
			({ status, write }) => status !== "applied" && !WRITE_RULES[write.type].isBookkeeping,
		)
		const unsentCount = unsentItems.length + Object.keys(drafts).length
		const isConfirmed = await confirm(
			unsentCount === 0
				? { title: "Sign out?", confirmLabel: "Sign out" }
				: {
						title: "Some work is not sent yet",
						message: `Signing out deletes ${formatCount(unsentCount, "unsent item")} from this phone.`,
						confirmLabel: "Discard and sign out",
						cancelLabel: "Stay signed in",
						isDestructive: true,
					},
		)
		if (isConfirmed) await signOut({ shouldDiscardWork: unsentCount > 0 })
	}
}
