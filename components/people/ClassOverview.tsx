import { describeClassSize } from "../../helpers/people"
import type { Schemas } from "../../types/records"
import { Card } from "../ui/Card"
import { Notice } from "../ui/Notice"
import { Patch } from "../ui/Patch"
import { SectionHeader } from "../ui/SectionHeader"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { ArchiveCard } from "./ArchiveCard"
import { NotJoinedCard } from "./NotJoinedCard"

/** Everything above a class's list of members. */
export function ClassOverview({ schoolClass }: { schoolClass: Schemas["ClassDetail"] }) {
	const { name, term, archived, members, teacherCount } = schoolClass
	return (
		<Column gap="sm">
			<Card>
				<Row gap="sm">
					<Patch icon="school" accent={archived ? "neutral" : "sky"} size={56} />
					<Column fill>
						<Text role="heading" variant="subtitle">
							{name}
						</Text>
						{!!term && (
							<Text variant="small" weight="bold" color="textMuted">
								{term}
							</Text>
						)}
						<Text variant="small" color="textMuted">
							{describeClassSize(schoolClass)}
						</Text>
					</Column>
				</Row>
				{!archived && members.length > 0 && teacherCount === 0 && (
					<Notice accent="amber" message="Add a teacher to send and review missions." />
				)}
			</Card>
			{archived && <ArchiveCard schoolClass={schoolClass} />}
			<NotJoinedCard schoolClass={schoolClass} />
			{members.length > 0 && <SectionHeader title="Members" />}
		</Column>
	)
}
