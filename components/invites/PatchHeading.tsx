import { StyleSheet } from "react-native"
import { spacing, type AccentName } from "../../helpers/theme"
import type { IconName } from "../ui/Icon"
import { Patch } from "../ui/Patch"
import { Column } from "../ui/Stack"
import { Text } from "../ui/Text"

interface PatchHeadingProps {
	icon: IconName
	accent: AccentName
	title: string
	message: string
}

/** The illustrated heading of one step in a flow. */
export function PatchHeading({ icon, accent, title, message }: PatchHeadingProps) {
	return (
		<Column align="center" gap="xxs" style={styles.heading}>
			<Patch icon={icon} accent={accent} size={88} />
			<Text role="heading" variant="title" align="center" style={styles.title}>
				{title}
			</Text>
			<Text color="textMuted" align="center">
				{message}
			</Text>
		</Column>
	)
}

const styles = StyleSheet.create({
	heading: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
	title: { marginTop: spacing.xxs },
})
