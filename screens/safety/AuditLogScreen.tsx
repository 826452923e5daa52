import { DetailScreen } from "../../components/layout/DetailScreen"
import { Card } from "../../components/ui/Card"
import type { IconName } from "../../components/ui/Icon"
import { IconTile } from "../../components/ui/IconTile"
import { List } from "../../components/ui/List"
import { QueryContent } from "../../components/ui/QueryContent"
import { Column, Row } from "../../components/ui/Stack"
import { Text } from "../../components/ui/Text"
import { formatDateTime } from "../../helpers/dates"
import type { AccentName } from "../../helpers/theme"
import { usePagedQuery } from "../../hooks/useApiQuery"
import type { Schemas } from "../../types/records"

type AuditEntry = Schemas["AuditEntryDetail"]

/** Each phrase follows the staff member's name, and precedes the affected person's. */
const ACTIONS: Record<AuditEntry["action"], [phrase: string, IconName, AccentName]> = {
	post_hidden: ["hid a post by", "eye-off", "amber"],
	post_unhidden: ["unhid a post by", "eye", "green"],
	comment_hidden: ["hid a comment by", "eye-off", "amber"],
	comment_unhidden: ["unhid a comment by", "eye", "green"],
	report_dismissed: ["dismissed a report", "flag", "neutral"],
	report_upheld: ["upheld a report", "flag", "amber"],
	student_muted: ["muted", "volume-mute", "amber"],
	student_unmuted: ["unmuted", "volume-high", "green"],
	photo_removed: ["removed the profile photo of", "image", "amber"],
	password_reset_issued: ["made a reset code for", "key", "violet"],
	role_changed: ["changed the role of", "swap-horizontal", "violet"],
	user_deactivated: ["deactivated", "person-remove", "amber"],
	user_reactivated: ["reactivated", "person-add", "green"],
	roster_exported: ["exported a roster", "download", "sky"],
	user_exported: ["exported the data of", "download", "sky"],
	user_erased: ["erased the account of", "trash", "red"],
}
/** The server records no affected person for these. */
const ACTIONS_WITHOUT_SUBJECT: AuditEntry["action"][] = [
	"report_dismissed",
	"report_upheld",
	"roster_exported",
]

export function AuditLogScreen() {
	const query = usePagedQuery("/audit-entries", {})
	return (
		<DetailScreen title="Audit log">
			<QueryContent query={query} skeleton="rows">
				{(entries) => (
					<List
						query={query}
						data={entries}
						// No row is a control, so a keyboard needs the list itself to take focus.
						tabIndex={0}
						keyExtractor={({ id }) => id}
						renderItem={({ item }) => <AuditEntryCard entry={item} />}
						empty={{
							icon: "document-text",
							accent: "violet",
							title: "Nothing has been logged yet",
							message: "Hidden posts, reset codes, role changes, exports and erasures show here.",
						}}
					/>
				)}
			</QueryContent>
		</DetailScreen>
	)
}

function AuditEntryCard({ entry }: { entry: AuditEntry }) {
	const [phrase, icon, accent] = ACTIONS[entry.action]
	const hasSubject = !ACTIONS_WITHOUT_SUBJECT.includes(entry.action)
	const subjectName = entry.subject?.name ?? "a deleted account"
	return (
		<Card accessible>
			<Row gap="sm">
				<IconTile icon={icon} accent={accent} />
				<Column fill>
					<Text>
						<Text weight="extraBold">{entry.staff.name}</Text> {phrase}
						{hasSubject && <Text weight="extraBold"> {subjectName}</Text>}
					</Text>
					<Text variant="small" color="textMuted">
						{[formatDateTime(entry.createdAt), entry.className].filter(Boolean).join(" · ")}
					</Text>
				</Column>
			</Row>
		</Card>
	)
}
