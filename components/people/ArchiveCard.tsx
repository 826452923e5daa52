import { usePeopleAction } from "../../hooks/usePeopleAction"
import { useSession } from "../../hooks/useSession"
import type { Schemas } from "../../types/records"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { SectionHeader } from "../ui/SectionHeader"
import { Text } from "../ui/Text"

const ARCHIVE_EFFECTS =
	"Nobody can post, join or send missions. Work that is waiting for review moves on when the student’s next class gets the same mission. Points and patches stay."

/** Archives an active class, and unarchives an archived one. */
export function ArchiveCard({ schoolClass }: { schoolClass: Schemas["ClassSummary"] }) {
	const { id, name, archived } = schoolClass
	const { api } = useSession()
	const { isRunning, runPeopleAction } = usePeopleAction()

	function toggleArchived(): Promise<void> {
		return runPeopleAction({
			confirmation: archived
				? undefined
				: { title: `Archive ${name}?`, message: ARCHIVE_EFFECTS, confirmLabel: "Archive" },
			sendRequest: () =>
				api.request("patch", "/classes/{class_id}", {
					path: { class_id: id },
					body: { archived: !archived },
				}),
			successMessage: archived ? `${name} is active again` : `${name} was archived`,
		})
	}

	return (
		<Card accent={archived ? "amber" : undefined}>
			<SectionHeader
				icon="archive"
				title={archived ? "This class is archived" : "Is the term over?"}
				accent={archived ? "amber" : undefined}
			/>
			<Text variant="small" color={archived ? "text" : "textMuted"}>
				{archived ? ARCHIVE_EFFECTS : "An archived class is read-only. You can unarchive it later."}
			</Text>
			<Button
				label={archived ? "Unarchive class" : "Archive class"}
				variant={archived ? "surface" : "tonal"}
				isCompact
				isLoading={isRunning}
				onPress={toggleArchived}
			/>
		</Card>
	)
}
