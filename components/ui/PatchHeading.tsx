import { StyleSheet } from "react-native"
import { spacing, type AccentName } from "../../helpers/theme"
import { useIsShortLayout } from "../../hooks/useIsShortLayout"
import type { IconName } from "./Icon"
import { Patch } from "./Patch"
import { Column } from "./Stack"
import { Text } from "./Text"

interface PatchHeadingProps {
	icon: IconName
	accent: AccentName
	title: string
	message: string
}

/** The illustrated heading of one step in a flow. */
export function PatchHeading({ icon, accent, title, message }: PatchHeadingProps) {
	const isShort = useIsShortLayout()
	return (
		<Column align="center" gap="xxs" style={!isShort && styles.spaciousHeading}>
			<Patch icon={icon} accent={accent} size={isShort ? 56 : 88} />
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
	spaciousHeading: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
	title: { alignSelf: "stretch", marginTop: spacing.xxs },
})
