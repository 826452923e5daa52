import { StyleSheet, useWindowDimensions, View } from "react-native"
import { formatDate } from "../../helpers/dates"
import { spacing } from "../../helpers/theme"
import type { Profile, Schemas } from "../../types/records"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Patch } from "../ui/Patch"
import { SectionHeader } from "../ui/SectionHeader"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"

const MIN_COLUMN_WIDTH = 78
const HORIZONTAL_PADDING = 4 * spacing.md

type PatchProgress = Schemas["PatchProgress"]

interface PatchGridProps extends Pick<Profile, "patches" | "progress"> {
	onPatchPress?: (patch: PatchProgress) => void
}

interface PatchCellProps {
	patch: PatchProgress
	remainingCount: number
	columnCount: number
	onPress: (() => void) | undefined
}

function PatchCell({ patch, remainingCount, columnCount, onPress }: PatchCellProps) {
	const { name, icon, accentColor, imageKey, awardedAt } = patch
	const caption = awardedAt ? formatDate(awardedAt) : `${remainingCount} more`
	const label = awardedAt ? `${name}, earned ${caption}` : `${name}, locked, ${caption} to go`
	const style = [styles.cell, { width: `${100 / columnCount}%` as const }]
	const content = (
		<>
			<Patch icon={icon} accent={accentColor} imageKey={imageKey} size={70} isLocked={!awardedAt} />
			<Text
				variant="caption"
				weight="extraBold"
				align="center"
				numberOfLines={3}
				style={styles.name}
			>
				{name}
			</Text>
			<Row gap="xxs">
				{!awardedAt && <Icon name="lock-closed" size={11} color="textMuted" isInline />}
				<Text variant="caption" color="textMuted" align="center">
					{caption}
				</Text>
			</Row>
		</>
	)
	return onPress ? (
		<Touchable aria-label={label} onPress={onPress} style={style}>
			{content}
		</Touchable>
	) : (
		<View accessible role="img" aria-label={label} style={style}>
			{content}
		</View>
	)
}

/** Earned patches come first, then those that need the fewest further missions. */
export function PatchGrid({ patches, progress, onPatchPress }: PatchGridProps) {
	const { width, fontScale } = useWindowDimensions()
	const columnCount = Math.max(
		2,
		Math.floor((width - HORIZONTAL_PADDING) / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))),
	)

	function countRemaining({ awardedAt, valueId, ruleMissionsApproved }: PatchProgress): number {
		const value = progress.find((value) => value.valueId === valueId)
		return awardedAt ? 0 : ruleMissionsApproved - (value?.approvedCount ?? 0)
	}

	const sortedPatches = [...patches].sort((a, b) => countRemaining(a) - countRemaining(b))
	return (
		<Card>
			<SectionHeader title="Patches" />
			{patches.length === 0 ? (
				<Text color="textMuted">There are no patches to earn yet.</Text>
			) : (
				<View style={styles.grid}>
					{sortedPatches.map((patch) => (
						<PatchCell
							key={patch.id}
							patch={patch}
							remainingCount={countRemaining(patch)}
							columnCount={columnCount}
							onPress={onPatchPress && (() => onPatchPress(patch))}
						/>
					))}
				</View>
			)}
		</Card>
	)
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md },
	cell: { alignItems: "center", justifyContent: "flex-start", gap: 2, paddingHorizontal: 2 },
	name: { alignSelf: "stretch" },
})
