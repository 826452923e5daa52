import { describeMemberships } from "../../helpers/people"
import type { Schemas } from "../../types/records"
import { Badge } from "../ui/Badge"
import { Column } from "../ui/Stack"
import { Text } from "../ui/Text"
import { WrappingRow } from "../ui/WrappingRow"
import { OUTCOME_BADGES } from "./importOutcomes"

export function ImportRow({ row }: { row: Schemas["ImportedRow"] }) {
	const { lineNumber, name, email, role, className, outcome, message } = row
	const badge = OUTCOME_BADGES[outcome]
	const isLeftOut = outcome === "error" || outcome === "skip"
	const details = [`Line ${lineNumber}`, role ? describeMemberships(role, [className]) : className]
	return (
		<Column accessible>
			<WrappingRow trailing={<Badge {...badge} />}>
				<Text weight="extraBold" numberOfLines={2}>
					{name ?? email ?? "No name"}
				</Text>
			</WrappingRow>
			<Text variant="small" color="textMuted">
				{details.filter(Boolean).join(" · ")}
			</Text>
			{!!name && !!email && (
				<Text variant="small" color="textMuted" numberOfLines={1}>
					{email}
				</Text>
			)}
			{!!message && (
				<Text variant="small" {...(isLeftOut && { weight: "bold", accent: badge.accent })}>
					{message}
				</Text>
			)}
		</Column>
	)
}
