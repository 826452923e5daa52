import { GroupedList } from "../../../components/admin/GroupedList"
import { PrintCardsButton } from "../../../components/invites/PrintCardsButton"
import { DetailScreen } from "../../../components/layout/DetailScreen"
import { Button } from "../../../components/ui/Button"
import { IconTile } from "../../../components/ui/IconTile"
import { ListRow } from "../../../components/ui/ListRow"
import { PatchHeading } from "../../../components/ui/PatchHeading"
import { formatCount } from "../../../helpers/text"
import { useAnnouncement } from "../../../hooks/useAnnouncement"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"
import type { Schemas } from "../../../types/records"

function describeImport({ invite, enroll, error, skip }: Schemas["OutcomeCounts"]): string {
	return [
		`${formatCount(invite, "invite")} created.`,
		enroll > 0 && `${formatCount(enroll, "person", "people")} added to a class.`,
		skip > 0 && `${formatCount(skip, "row")} skipped.`,
		error > 0 && `${formatCount(error, "row")} left out.`,
	]
		.filter(Boolean)
		.join("\n")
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
			<GroupedList
				query={{ refresh: () => invalidate("/classes") }}
				data={classes}
				header={
					<PatchHeading icon="people" accent="green" title="Your list is in" message={message} />
				}
				empty={{
					icon: "ticket",
					accent: "amber",
					title: "These invites have no class",
					action: { label: "See the codes", onPress: () => navigation.replace("InviteList", {}) },
				}}
				renderItem={({ item: { id, name, isNew, inviteCount } }) => (
					<ListRow
						title={name}
						subtitle={`${inviteCount > 0 ? formatCount(inviteCount, "invite") : "No new invites"}${isNew ? " · New" : ""}`}
						leading={<IconTile icon="school" accent="sky" />}
						badge={
							id && inviteCount > 0 && <PrintCardsButton key={id} classId={id} className={name} />
						}
					/>
				)}
			/>
		</DetailScreen>
	)
}
