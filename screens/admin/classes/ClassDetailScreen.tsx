import { useState } from "react"
import { AdminRow } from "../../../components/admin/AdminRow"
import { DetailScreen } from "../../../components/layout/DetailScreen"
import { ArchiveCard } from "../../../components/people/ArchiveCard"
import { MemberSheet } from "../../../components/people/MemberSheet"
import { NotJoinedCard } from "../../../components/people/NotJoinedCard"
import { ActionSheet } from "../../../components/ui/ActionSheet"
import { Avatar } from "../../../components/ui/Avatar"
import { Button } from "../../../components/ui/Button"
import { Icon } from "../../../components/ui/Icon"
import { IconButton } from "../../../components/ui/IconButton"
import { List } from "../../../components/ui/List"
import { Notice } from "../../../components/ui/Notice"
import { QueryContent } from "../../../components/ui/QueryContent"
import { SectionHeader } from "../../../components/ui/SectionHeader"
import { Column } from "../../../components/ui/Stack"
import { describeClassSize } from "../../../helpers/people"
import { formatClassName, ROLE_LABELS } from "../../../helpers/text"
import { useClass } from "../../../hooks/useActiveClass"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"
import type { Person, Schemas } from "../../../types/records"

function ClassOverview({ schoolClass }: { schoolClass: Schemas["ClassDetail"] }) {
	const { archived, members, teacherCount } = schoolClass
	return (
		<Column gap="sm">
			{archived && <ArchiveCard schoolClass={schoolClass} />}
			{!archived && members.length > 0 && teacherCount === 0 && (
				<Notice accent="amber" message="Add a teacher to send and review missions." />
			)}
			<NotJoinedCard schoolClass={schoolClass} />
			{members.length > 0 && (
				<SectionHeader title="Members" detail={describeClassSize(schoolClass)} />
			)}
		</Column>
	)
}

export function ClassDetailScreen({ navigation, route }: ScreenProps<"ClassDetail">) {
	const { classId } = route.params
	const { invalidate } = useSession()
	const query = useApiQuery("/classes/{class_id}", { path: { class_id: classId } })
	const listedClass = useClass(classId)
	const [selectedMember, setSelectedMember] = useState<Person>()
	const [isAddSheetOpen, setIsAddSheetOpen] = useState(false)
	const isWritable = query.data?.archived === false

	function handleMemberPress(member: Person): void {
		if (isWritable) setSelectedMember(member)
		else navigation.navigate("UserDetail", { userId: member.id })
	}

	return (
		<DetailScreen
			title={listedClass ? formatClassName(listedClass) : "Class"}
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
			<QueryContent query={query} skeleton="rows">
				{(schoolClass) => (
					<>
						<List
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
								<AdminRow
									title={member.name}
									subtitle={ROLE_LABELS[member.role]}
									leading={<Avatar person={member} />}
									trailing={
										isWritable ? <Icon name="ellipsis-horizontal" color="textMuted" /> : undefined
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
