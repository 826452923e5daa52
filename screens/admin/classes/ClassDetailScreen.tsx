import { useState } from "react"
import { GroupedList } from "../../../components/admin/GroupedList"
import { DetailScreen } from "../../../components/layout/DetailScreen"
import { ClassOverview } from "../../../components/people/ClassOverview"
import { MemberSheet } from "../../../components/people/MemberSheet"
import { ActionSheet } from "../../../components/ui/ActionSheet"
import { Avatar } from "../../../components/ui/Avatar"
import { Button } from "../../../components/ui/Button"
import { Icon } from "../../../components/ui/Icon"
import { IconButton } from "../../../components/ui/IconButton"
import { ListRow } from "../../../components/ui/ListRow"
import { QueryContent } from "../../../components/ui/QueryContent"
import { RoleBadge } from "../../../components/ui/RoleBadge"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"
import type { Person } from "../../../types/records"

export function ClassDetailScreen({ navigation, route }: ScreenProps<"ClassDetail">) {
	const { classId } = route.params
	const { invalidate } = useSession()
	const query = useApiQuery("/classes/{class_id}", { path: { class_id: classId } })
	const [selectedMember, setSelectedMember] = useState<Person>()
	const [isAddSheetOpen, setIsAddSheetOpen] = useState(false)
	const isWritable = query.data?.archived === false

	function handleMemberPress(member: Person): void {
		if (isWritable) setSelectedMember(member)
		else navigation.navigate("UserDetail", { userId: member.id })
	}

	return (
		<DetailScreen
			title="Class"
			headerRight={
				query.data && (
					<IconButton
						icon="create-outline"
						label="Edit class"
						variant="disc"
						onPress={() => navigation.navigate("ClassForm", { classId })}
					/>
				)
			}
			footer={
				isWritable && (
					<Button label="Add people" icon="person-add" onPress={() => setIsAddSheetOpen(true)} />
				)
			}
		>
			<QueryContent query={query} skeleton="group">
				{(schoolClass) => (
					<>
						<GroupedList
							query={{ refresh: () => invalidate("/classes", "/invites") }}
							data={schoolClass.members}
							keyExtractor={({ id }) => id}
							header={<ClassOverview schoolClass={schoolClass} />}
							empty={{
								icon: "people",
								accent: "violet",
								title: "Nobody is here yet",
								message: "People show up here when they use their invite code.",
							}}
							renderItem={({ item: member }) => (
								<ListRow
									title={member.name}
									badge={member.role !== "student" && <RoleBadge userRole={member.role} />}
									leading={<Avatar person={member} />}
									trailing={
										<Icon
											name={isWritable ? "ellipsis-horizontal" : "chevron-forward"}
											size={20}
											color="textMuted"
										/>
									}
									onPress={() => handleMemberPress(member)}
								/>
							)}
						/>
						<MemberSheet
							schoolClass={schoolClass}
							member={selectedMember}
							onClose={() => setSelectedMember(undefined)}
						/>
					</>
				)}
			</QueryContent>
			<ActionSheet
				title="Add people"
				isOpen={isAddSheetOpen}
				onClose={() => setIsAddSheetOpen(false)}
				actions={[
					{
						label: "Invite someone new",
						icon: "ticket",
						accent: "amber",
						onPress: () => navigation.navigate("InviteForm", { classId }),
					},
					{
						label: "Import a class list",
						icon: "document-text",
						accent: "green",
						onPress: () => navigation.navigate("RosterImport", { classId }),
					},
					{
						label: "Add someone with an account",
						icon: "people",
						accent: "violet",
						onPress: () => navigation.navigate("MemberPicker", { classId }),
					},
				]}
			/>
		</DetailScreen>
	)
}
