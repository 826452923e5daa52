import { PEOPLE_URLS } from "../helpers/people"
import { useConfirm, useToast, type Confirmation } from "./useOverlays"
import { useServerAction } from "./useServerAction"
import { useSession } from "./useSession"

interface PeopleAction {
	/** Asked first. Declining sends nothing. */
	confirmation?: Confirmation
	sendRequest(): Promise<unknown>
	successMessage: string
	/** Runs before the refetch, so that a screen can close before its record disappears. */
	onSuccess?(): void
}

/** Changes a class, user or invite outside a form, then refetches the reads that show it. */
export function usePeopleAction(): {
	isRunning: boolean
	runPeopleAction(action: PeopleAction): Promise<void>
} {
	const { invalidate } = useSession()
	const confirm = useConfirm()
	const showToast = useToast()
	const { isRunning, runAction } = useServerAction()

	async function runPeopleAction(action: PeopleAction): Promise<void> {
		if (action.confirmation && !(await confirm(action.confirmation))) return
		await runAction(async () => {
			await action.sendRequest()
			action.onSuccess?.()
			await invalidate(...PEOPLE_URLS)
			showToast({ message: action.successMessage })
		})
	}

	return { isRunning, runPeopleAction }
}
