import { useNavigation } from "@react-navigation/native"
import { StyleSheet, useWindowDimensions } from "react-native"
import { COUNT_LIMITS, formatLimitedCount } from "../../helpers/counts"
import { spacing } from "../../helpers/theme"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import type { Schemas } from "../../types/records"
import { Card } from "../ui/Card"
import { IconTile } from "../ui/IconTile"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"

type Summary = Schemas["SchoolSummary"]

/** At normal text size. Larger text leaves room for one tile in a row. */
const MIN_TILE_WIDTH = 136

const AREAS = [
	{ route: "ClassList", title: "Classes", icon: "school", accent: "sky" },
	{ route: "UserList", title: "Users", icon: "people", accent: "violet" },
	{ route: "ValueList", title: "Values", icon: "heart", accent: "rose" },
	{ route: "MissionList", title: "Missions", icon: "flag", accent: "amber" },
	{ route: "PatchList", title: "Patches", icon: "ribbon", accent: "mint" },
	{ route: "LessonList", title: "Lessons", icon: "calendar", accent: "green" },
	{ route: "MediaItemList", title: "Media", icon: "play-circle", accent: "sky" },
	{ route: "Reports", title: "Reports", icon: "shield-checkmark", accent: "red" },
] as const

function describeCount(count: number, singular: string, plural?: string): string {
	return count === 0
		? "None yet"
		: formatLimitedCount(count, COUNT_LIMITS.summary, singular, plural)
}

function describeAreas(summary: Summary): Record<(typeof AREAS)[number]["route"], string> {
	const { openInviteCount, openReportCount } = summary
	return {
		ClassList: describeCount(summary.activeClassCount, "active", "active"),
		UserList: openInviteCount
			? `${describeCount(openInviteCount, "invite")} open`
			: describeCount(summary.studentCount, "student"),
		ValueList: describeCount(summary.valueCount, "value"),
		MissionList: describeCount(summary.missionCount, "mission"),
		PatchList: describeCount(summary.patchCount, "patch", "patches"),
		LessonList: describeCount(summary.lessonCount, "lesson"),
		MediaItemList: describeCount(summary.mediaItemCount, "video"),
		Reports: openReportCount ? describeCount(openReportCount, "to check", "to check") : "All clear",
	}
}

export function AreaTiles({ summary }: { summary: Summary | undefined }) {
	const navigation = useNavigation()
	const flexBasis = MIN_TILE_WIDTH * Math.max(1, useWindowDimensions().fontScale)
	const descriptions = summary && describeAreas(summary)
	const iconSize = useIsCompactLayout() ? 32 : 40
	return (
		<Row wrap gap="sm" align="stretch">
			{AREAS.map(({ route, title, icon, accent }) => (
				<Card
					key={route}
					aria-label={descriptions ? `${title}, ${descriptions[route]}` : title}
					onPress={() => navigation.navigate(route)}
					style={[styles.tile, { flexBasis }]}
				>
					<IconTile icon={icon} accent={accent} size={iconSize} />
					<Column fill>
						<Text weight="extraBold" numberOfLines={1}>
							{title}
						</Text>
						{descriptions && (
							<Text variant="caption" color="textMuted">
								{descriptions[route]}
							</Text>
						)}
					</Column>
				</Card>
			))}
		</Row>
	)
}

const styles = StyleSheet.create({
	tile: {
		flexGrow: 1,
		minHeight: 74,
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingLeft: spacing.sm,
		paddingRight: spacing.xxs,
	},
})
