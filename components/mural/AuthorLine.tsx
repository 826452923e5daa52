import { useEffect, useReducer } from "react"
import { StyleSheet } from "react-native"
import { formatTimeAgo } from "../../helpers/dates"
import { spacing } from "../../helpers/theme"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import type { Person } from "../../types/records"
import { RoleBadge } from "../ui/RoleBadge"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"

const CLOCK_INTERVAL_MS = 60_000

export interface AuthorLineProps {
	author: Person
	createdAt: string
	isEdited?: boolean
	/** Leaves out the badge of a student, which most authors in a thread are. */
	isBrief?: boolean
}

/** The author's name and role, above how long ago they wrote. */
export function AuthorLine({ author, createdAt, isEdited, isBrief }: AuthorLineProps) {
	const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0)
	useEffect(() => {
		const timer = setInterval(forceRender, CLOCK_INTERVAL_MS)
		return () => clearInterval(timer)
	}, [])
	const isCompact = useIsCompactLayout()
	const badge = !(isBrief && author.role === "student") && <RoleBadge userRole={author.role} />
	return (
		<Column fill>
			<Row wrap style={styles.line}>
				<Text weight="extraBold" numberOfLines={2} style={styles.name}>
					{author.name}
				</Text>
				{!isCompact && badge}
			</Row>
			<Row wrap style={styles.line}>
				{isCompact && badge}
				<Text variant="caption" color="textMuted">
					{formatTimeAgo(createdAt)}
					{isEdited && " · Edited"}
				</Text>
			</Row>
		</Column>
	)
}

const styles = StyleSheet.create({
	line: { rowGap: 0, columnGap: spacing.xs },
	name: { flexShrink: 1 },
})
