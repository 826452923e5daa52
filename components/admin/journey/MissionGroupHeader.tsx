import { useNavigation } from "@react-navigation/native"
import { StyleSheet } from "react-native"
import { sizes, spacing } from "../../../helpers/theme"
import type { Schemas } from "../../../types/records"
import { SectionHeader } from "../../ui/SectionHeader"
import { Column, Row } from "../../ui/Stack"
import { HeaderButton } from "../HeaderButton"

interface MissionGroupHeaderProps {
	value: Schemas["ValueSummary"]
	isReorderable: boolean
}

export function MissionGroupHeader({ value, isReorderable }: MissionGroupHeaderProps) {
	const navigation = useNavigation()
	const { id: valueId, name, icon, accentColor } = value
	return (
		<Row style={styles.header}>
			<Column fill style={styles.title}>
				<SectionHeader title={name} icon={icon} accent={accentColor} />
			</Column>
			{isReorderable && (
				<HeaderButton
					label="Reorder"
					variant="text"
					aria-label={`Reorder ${name} missions`}
					icon="swap-vertical"
					onPress={() => navigation.navigate("MissionOrder", { valueId })}
				/>
			)}
		</Row>
	)
}

const styles = StyleSheet.create({
	header: { minHeight: sizes.touchTarget, marginBottom: spacing.xxs, paddingLeft: spacing.xxs },
	title: { paddingVertical: spacing.xs },
})
