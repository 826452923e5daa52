import { useNavigation } from "@react-navigation/native"
import { StyleSheet } from "react-native"
import { spacing } from "../../helpers/theme"
import type { Schemas } from "../../types/records"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { ProgressBar } from "../ui/ProgressBar"
import { SectionHeader } from "../ui/SectionHeader"
import { Column } from "../ui/Stack"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"

/** Renders nothing once every step is done. */
export function SetupChecklist({ summary }: { summary: Schemas["SchoolSummary"] }) {
	const navigation = useNavigation()
	const steps = [
		{
			label: "Create a class",
			isDone: summary.activeClassCount > 0,
			onPress: () => navigation.navigate("ClassForm", {}),
		},
		{
			label: "Invite teachers and students",
			isDone: summary.openInviteCount + summary.teacherCount + summary.studentCount > 0,
			onPress: () => navigation.navigate("InviteList", {}),
		},
		{
			label: "Add a value, such as kindness",
			isDone: summary.valueCount > 0,
			onPress: () => navigation.navigate("ValueForm", {}),
		},
		{
			label: "Write its missions",
			isDone: summary.missionCount > 0,
			onPress: () => navigation.navigate("MissionList"),
		},
		{
			label: "Add a patch to earn",
			isDone: summary.patchCount > 0,
			onPress: () => navigation.navigate("PatchList"),
		},
		{
			label: "Plan the first lesson",
			isDone: summary.lessonCount > 0,
			onPress: () => navigation.navigate("LessonList"),
		},
	]
	const doneCount = steps.filter(({ isDone }) => isDone).length
	if (doneCount === steps.length) return null

	return (
		<Card style={styles.card}>
			<SectionHeader title="Set up your school" detail={`${doneCount} of ${steps.length}`} />
			<ProgressBar label="Set-up" accent="green" percent={(100 * doneCount) / steps.length} />
			<Column>
				{steps.map(({ label, isDone, onPress }) => (
					<Touchable
						key={label}
						aria-label={isDone ? `${label}, done` : label}
						onPress={onPress}
						style={styles.step}
					>
						{isDone ? (
							<Icon name="checkmark-circle" size={24} accent="green" />
						) : (
							<Icon name="ellipse-outline" size={24} color="textMuted" />
						)}
						<Text
							variant="small"
							weight={isDone ? "bold" : "extraBold"}
							color={isDone ? "textMuted" : "text"}
							style={styles.label}
						>
							{label}
						</Text>
						{!isDone && <Icon name="chevron-forward" size={18} color="textMuted" />}
					</Touchable>
				))}
			</Column>
			{summary.activeClassCount === 0 && (
				<Button
					label="Start from a spreadsheet"
					icon="document-text"
					variant="tonal"
					isCompact
					onPress={() => navigation.navigate("RosterImport", {})}
					style={styles.importButton}
				/>
			)}
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { gap: spacing.xs, paddingBottom: spacing.xs },
	step: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		paddingVertical: spacing.xxs,
	},
	importButton: { marginBottom: spacing.xs },
	label: { flex: 1 },
})
