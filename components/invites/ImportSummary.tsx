import { useState } from "react"
import { formatCount, formatNumber } from "../../helpers/text"
import type { Schemas } from "../../types/records"
import { Badge } from "../ui/Badge"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Notice } from "../ui/Notice"
import { SectionHeader } from "../ui/SectionHeader"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { countChanges } from "./importOutcomes"

const COLLAPSED_CLASS_COUNT = 8

function NewClasses({ names }: { names: string[] }) {
	const [isExpanded, setIsExpanded] = useState(false)
	const shownNames = isExpanded ? names : names.slice(0, COLLAPSED_CLASS_COUNT)
	return (
		<Column gap="xs">
			<Text weight="extraBold">
				{formatCount(names.length, "class", "classes")} will be created
			</Text>
			<Row wrap gap="xxs">
				{shownNames.map((name, index) => (
					<Badge key={index} label={name} accent="sky" />
				))}
			</Row>
			{shownNames.length < names.length && (
				<Button
					label={`Show all ${formatNumber(names.length)}`}
					variant="text"
					isCompact
					onPress={() => setIsExpanded(true)}
				/>
			)}
		</Column>
	)
}

export function ImportSummary({ preview }: { preview: Schemas["ImportResult"] }) {
	const { rows, classes, counts } = preview
	const newClassNames = classes.filter(({ isNew }) => isNew).map(({ name }) => name)
	return (
		<Card>
			<SectionHeader title={formatCount(rows.length, "row")} detail="Nothing is saved yet" />
			{countChanges(preview) === 0 && <Notice message="This list adds nobody new." />}
			{counts.error > 0 && (
				<Notice
					accent="red"
					icon="alert-circle"
					message={`${formatCount(counts.error, "row")} will be left out. You can fix the list and import it again: nobody is added twice.`}
				/>
			)}
			{newClassNames.length > 0 && <NewClasses names={newClassNames} />}
		</Card>
	)
}
