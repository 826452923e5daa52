import { useActiveClass } from "../../hooks/useActiveClass"
import { useServices } from "../../hooks/useAppRuntime"
import { useToast } from "../../hooks/useOverlays"
import { useServerAction } from "../../hooks/useServerAction"
import { useIsOnline, useSession } from "../../hooks/useSession"
import { useSingleFlight } from "../../hooks/useSingleFlight"
import { buildUrl } from "../../services/api/client"
import { IconButton } from "../ui/IconButton"

/** Excel splits a CSV file at semicolons where the locale writes a decimal comma. */
function getListSeparator(): string {
	return (1.5).toLocaleString().includes(",") ? ";" : ","
}

/** Shares the active class's points and progress as a CSV file. */
export function RosterExportButton() {
	const activeClass = useActiveClass()
	const { api } = useSession()
	const { documents } = useServices()
	const { isRunning, runAction } = useServerAction()
	const runOnce = useSingleFlight()
	const isOnline = useIsOnline()
	const showToast = useToast()
	if (!activeClass) return null
	const { id: classId, name } = activeClass

	function exportRoster(): void {
		if (!isOnline) return showToast({ message: "Connect to the internet to export the roster." })
		const source = api.getSource(
			buildUrl("/roster/export", { query: { classId, delimiter: getListSeparator() } }),
		)
		const shareFile = () => documents.shareDownload(source, `${name} roster.csv`, "text/csv")
		void runOnce(() => runAction(shareFile))
	}

	return (
		<IconButton
			icon="share-outline"
			label="Export as CSV"
			variant="disc"
			aria-busy={isRunning}
			disabled={isRunning}
			onPress={exportRoster}
		/>
	)
}
