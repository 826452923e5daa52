import { PatchHeading } from "../../../components/invites/PatchHeading"
import { PrintCardsButton } from "../../../components/invites/PrintCardsButton"
import { DetailScreen } from "../../../components/layout/DetailScreen"
import { Button } from "../../../components/ui/Button"
import { Card } from "../../../components/ui/Card"
import { List } from "../../../components/ui/List"
import { ListRow } from "../../../components/ui/ListRow"
import { formatCount } from "../../../helpers/text"
import { useAnnouncement } from "../../../hooks/useAnnouncement"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"
import type { Schemas } from "../../../types/records"

function describeImport({ invite, enroll, error }: Schemas["OutcomeCounts"]): string {
	return [
		`${formatCount(invite, "invite")} created.`,
		enroll > 0 && `${formatCount(enroll, "person", "people")} added to a class.`,
		error > 0 && `${formatCount(error, "row")} left out.`,
	]
		.filter(Boolean)
		.join(" ")
}

export function RosterResultScreen({ navigation, route }: ScreenProps<"RosterResult">) {
	const { classes, counts } = route.params
	const { invalidate } = useSession()
	const message = describeImport(counts)
	useAnnouncement(message)
	return (
		<DetailScreen
			title="Import finished"
			footer={<Button label="Done" onPress={navigation.goBack} />}
		>
			<List
				query={{ refresh: () => invalidate("/classes") }}
				data={classes}
				header={
					<PatchHeading icon="checkmark" accent="green" title="Your list is in" message={message} />
				}
				empty={{
					icon: "ticket",
					accent: "amber",
					title: "These invites have no class",
					action: { label: "See the codes", onPress: () => navigation.replace("InviteList", {}) },
				}}
				renderItem={({ item: { id, name, isNew, inviteCount } }) => (
					<Card>
						<ListRow
							title={name}
							subtitle={`${inviteCount > 0 ? formatCount(inviteCount, "invite") : "No new invites"}${isNew ? " · New" : ""}`}
							badge={
								id && inviteCount > 0 && <PrintCardsButton key={id} classId={id} className={name} />
							}
						/>
					</Card>
				)}
			/>
		</DetailScreen>
	)
}
