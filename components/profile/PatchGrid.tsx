import { StyleSheet, useWindowDimensions, View } from "react-native"
import { formatDate } from "../../helpers/dates"
import { spacing } from "../../helpers/theme"
import type { Profile } from "../../types/records"
import { Card } from "../ui/Card"
import { Patch } from "../ui/Patch"
import { SectionHeader } from "../ui/SectionHeader"
import { Text } from "../ui/Text"

const MIN_COLUMN_WIDTH = 78
const HORIZONTAL_PADDING = 4 * spacing.md

export function PatchGrid({ patches, progress }: Pick<Profile, "patches" | "progress">) {
	const { width, fontScale } = useWindowDimensions()
	const columnCount = Math.max(
		2,
		Math.floor((width - HORIZONTAL_PADDING) / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))),
	)
	const earnedFirst = [...patches].sort((a, b) => Number(!a.awardedAt) - Number(!b.awardedAt))
	return (
		<Card>
			<SectionHeader title="Patches" />
			{patches.length === 0 && <Text color="textMuted">There are no patches to earn yet.</Text>}
			<View style={styles.grid}>
				{earnedFirst.map(({ id, name, valueId, awardedAt, ruleMissionsApproved, ...artwork }) => {
					const approvedCount = progress.find((value) => value.valueId === valueId)?.approvedCount
					const caption = awardedAt
						? formatDate(awardedAt)
						: `${ruleMissionsApproved - (approvedCount ?? 0)} more`
					return (
						<View
							key={id}
							accessible
							role="img"
							aria-label={
								awardedAt ? `${name}, earned ${caption}` : `${name}, locked, ${caption} to go`
							}
							style={[styles.cell, { width: `${100 / columnCount}%` }]}
						>
							<Patch
								icon={artwork.icon}
								accent={artwork.accentColor}
								imageKey={artwork.imageKey}
								size={70}
								isLocked={!awardedAt}
							/>
							<Text variant="caption" weight="extraBold" align="center" numberOfLines={3}>
								{name}
							</Text>
							<Text variant="caption" color="textMuted" align="center">
								{caption}
							</Text>
						</View>
					)
				})}
			</View>
		</Card>
	)
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md },
	cell: { alignItems: "center", gap: 2, paddingHorizontal: 2 },
})
