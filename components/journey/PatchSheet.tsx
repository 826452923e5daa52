import { useNavigation } from "@react-navigation/native"
import { StyleSheet, View } from "react-native"
import { formatDate } from "../../helpers/dates"
import { formatCount } from "../../helpers/text"
import { spacing } from "../../helpers/theme"
import type { Schemas } from "../../types/records"
import { Badge } from "../ui/Badge"
import { Button } from "../ui/Button"
import { Patch } from "../ui/Patch"
import { ProgressBar } from "../ui/ProgressBar"
import { Sheet } from "../ui/Sheet"
import { Column } from "../ui/Stack"
import { Text } from "../ui/Text"

const PATCH_SIZE = 132

export interface JourneyPatch {
	patch: Schemas["PatchProgress"]
	value: Schemas["ValueProgress"]
}

/** How a patch was earned, or what is left to earn it. */
export function PatchSheet({ patch, value, onClose }: JourneyPatch & { onClose: () => void }) {
	const navigation = useNavigation()
	const { name, icon, accentColor, imageKey, awardedAt, ruleMissionsApproved } = patch
	const requiredMissions = formatCount(ruleMissionsApproved, `${value.name} mission`)
	const progressLabel = `${value.approvedCount} of ${ruleMissionsApproved} done`

	function openMissions(): void {
		onClose()
		navigation.navigate("Tabs", { screen: "Missions", params: { segment: "available" } })
	}

	return (
		<Sheet
			isOpen
			title={`${name} patch`}
			onClose={onClose}
			footer={!awardedAt && <Button label="Find a mission" icon="flag" onPress={openMissions} />}
		>
			<Column align="center" gap="sm" style={styles.content}>
				<Patch
					icon={icon}
					accent={accentColor}
					imageKey={imageKey}
					size={PATCH_SIZE}
					isLocked={!awardedAt}
				/>
				<Text weight="bold" align="center">
					{awardedAt ? "It is yours to keep. Well done!" : `Finish ${requiredMissions} to earn it.`}
				</Text>
				{awardedAt ? (
					<Badge label={`Earned ${formatDate(awardedAt)}`} icon="checkmark-circle" accent="green" />
				) : (
					<>
						<View style={styles.progress}>
							<ProgressBar
								percent={(100 * value.approvedCount) / ruleMissionsApproved}
								label={progressLabel}
								accent={value.accentColor}
							/>
						</View>
						<Badge label={`Locked · ${progressLabel}`} icon="lock-closed" />
					</>
				)}
			</Column>
		</Sheet>
	)
}

const styles = StyleSheet.create({
	content: { paddingVertical: spacing.xs },
	progress: { width: "70%" },
})
