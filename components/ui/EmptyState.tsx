import Ionicons from "@expo/vector-icons/Ionicons"
import { useWindowDimensions, View } from "react-native"
import { radius, spacing, type AccentName } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useIsShortLayout } from "../../hooks/useIsShortLayout"
import { createThemedStyles, useTheme } from "../../hooks/useTheme"
import { Button } from "./Button"
import type { IconName } from "./Icon"
import { Patch } from "./Patch"
import { Text } from "./Text"

/** Narrow enough that a sentence breaks into lines of similar length. */
const MESSAGE_WIDTH = 260

export interface EmptyStateProps {
	icon: IconName
	accent?: AccentName
	title: string
	message?: string
	/** Announces `title`, and leaves out the cheerful decorations. */
	isFailure?: boolean
	action?: { label: string; icon?: IconName; onPress: () => void }
}

export function EmptyState({
	icon,
	accent = "sky",
	title,
	message,
	isFailure,
	action,
}: EmptyStateProps) {
	const styles = useStyles()
	const { accents } = useTheme()
	const { fontScale } = useWindowDimensions()
	const isShort = useIsShortLayout()
	useAnnouncement(isFailure ? title : undefined)
	return (
		<View style={[styles.container, isShort && styles.shortContainer]}>
			<View aria-hidden style={[styles.halo, isShort && styles.shortHalo]}>
				<Patch icon={icon} accent={accent} size={isShort ? 72 : 112} />
				{!isFailure && (
					<>
						<Ionicons
							name="sparkles"
							size={isShort ? 24 : 34}
							color={accents.amber.fill}
							style={styles.sparkles}
						/>
						<Ionicons
							name="heart"
							size={isShort ? 16 : 22}
							color={accents.rose.fill}
							style={styles.heart}
						/>
					</>
				)}
			</View>
			<Text role="heading" variant="subtitle" align="center">
				{title}
			</Text>
			{!!message && (
				<Text color="textMuted" align="center" style={{ maxWidth: MESSAGE_WIDTH * fontScale }}>
					{message}
				</Text>
			)}
			{action && <Button {...action} style={styles.action} />}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	container: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.xs,
		padding: spacing.lg,
	},
	halo: {
		marginBottom: spacing.xs,
		padding: spacing.lg,
		borderRadius: radius.pill,
		backgroundColor: colors.surface,
	},
	shortContainer: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
	shortHalo: { marginBottom: 0, padding: spacing.sm },
	sparkles: { position: "absolute", top: 4, right: -4 },
	heart: { position: "absolute", bottom: "11%", left: 0, transform: [{ rotate: "-18deg" }] },
	action: { marginTop: spacing.xs, paddingHorizontal: spacing.lg },
}))
