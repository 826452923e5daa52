import { StyleSheet } from "react-native"
import type { AccentName } from "../../helpers/theme"
import { Card } from "../ui/Card"
import type { IconName } from "../ui/Icon"
import { IconTile } from "../ui/IconTile"
import { SectionHeader } from "../ui/SectionHeader"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"

type Statement = [icon: IconName, text: string]

const CLASS_RULES: Statement[] = [
	["heart", "Be kind. Write only what you would say in class."],
	["camera", "Ask first before you share a photo of someone."],
	["home", "Keep addresses, phone numbers and passwords to yourself."],
	["flag", "If something feels wrong, report it or tell a teacher."],
]

const PRIVACY_SUMMARY: Statement[] = [
	["school", "Everything stays on your school’s own server. There are no ads and no tracking."],
	[
		"people",
		"Your class sees your name, photo and posts. A teacher can share a post with another class.",
	],
	["lock-closed", "Only you and school staff see your e-mail, phone and points."],
	["download", "In Settings you can get a copy of your data, or ask to have it erased."],
]

interface StatementCardProps {
	title: string
	accent: AccentName
	statements: Statement[]
}

function StatementCard({ title, accent, statements }: StatementCardProps) {
	return (
		<Card>
			<SectionHeader title={title} />
			{statements.map(([icon, text]) => (
				<Row key={icon} gap="sm">
					<IconTile icon={icon} accent={accent} size={36} />
					<Text variant="small" style={styles.statement}>
						{text}
					</Text>
				</Row>
			))}
		</Card>
	)
}

export function ClassRulesAndPrivacy() {
	return (
		<>
			<StatementCard title="Class rules" accent="rose" statements={CLASS_RULES} />
			<StatementCard title="Your privacy" accent="mint" statements={PRIVACY_SUMMARY} />
		</>
	)
}

const styles = StyleSheet.create({ statement: { flex: 1 } })
