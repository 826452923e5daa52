import { useServices } from "../../hooks/useAppRuntime"
import { useToast } from "../../hooks/useOverlays"
import { useServerAction } from "../../hooks/useServerAction"
import { useSession } from "../../hooks/useSession"
import { Button } from "../ui/Button"

export function PrintCardsButton({ classId, className }: { classId: string; className: string }) {
	const { api } = useSession()
	const { documents } = useServices()
	const showToast = useToast()
	const { isRunning, runAction } = useServerAction()

	async function printCards(): Promise<void> {
		const { html, cardCount } = await api.request("get", "/invites/cards", { query: { classId } })
		if (cardCount === 0) showToast({ message: `${className} has no open invites to print.` })
		else await documents.printHtml(html)
	}

	return (
		<Button
			label="Print cards"
			aria-label={`Print cards for ${className}`}
			icon="print"
			variant="tonal"
			isCompact
			isLoading={isRunning}
			onPress={() => runAction(printCards)}
		/>
	)
}
