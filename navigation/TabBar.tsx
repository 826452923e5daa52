import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { View } from "react-native"
import { CountBadge } from "../components/ui/CountBadge"
import { Icon } from "../components/ui/Icon"
import { Text } from "../components/ui/Text"
import { Touchable } from "../components/ui/Touchable"
import { radius, spacing } from "../helpers/theme"
import { useProfile } from "../hooks/useProfile"
import { createThemedStyles } from "../hooks/useTheme"
import type { TabParams } from "../types/navigation"

const TAB_ICONS = {
	Mural: "chatbubbles",
	Missions: "flag",
	Journey: "map",
	Media: "play-circle",
	Lessons: "calendar",
	Teaching: "flag",
	Roster: "people",
	Admin: "grid",
	Profile: "person",
} as const

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
	const styles = useStyles()
	const isTeacher = useProfile().role === "teacher"
	return (
		<View
			role="tablist"
			style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
		>
			{state.routes.map((route, index) => {
				const name = route.name as keyof TabParams
				const label = name === "Teaching" && isTeacher ? "Missions" : name
				const isFocused = index === state.index
				const badgeCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0)

				function handlePress(): void {
					navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true })
					if (!isFocused) navigation.navigate(name)
				}

				return (
					<Touchable
						key={route.key}
						role="tab"
						aria-selected={isFocused}
						aria-label={badgeCount ? `${label}, ${badgeCount} waiting` : label}
						// The label cannot grow with the text size, so iOS enlarges it on a long press.
						accessibilityShowsLargeContentViewer
						accessibilityLargeContentTitle={label}
						onPress={handlePress}
						style={styles.tab}
					>
						<View style={[styles.disc, isFocused && styles.focusedDisc]}>
							<Icon
								name={isFocused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
								color={isFocused ? "onPrimary" : "textMuted"}
							/>
							<CountBadge count={isFocused ? 0 : badgeCount} />
						</View>
						<Text
							variant="caption"
							weight={isFocused ? "extraBold" : "bold"}
							color={isFocused ? "primary" : "textMuted"}
							numberOfLines={1}
							maxFontSizeMultiplier={1.15}
						>
							{label}
						</Text>
					</Touchable>
				)
			})}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	bar: {
		flexDirection: "row",
		paddingTop: spacing.xs,
		borderTopWidth: 1,
		borderTopColor: colors.border,
		backgroundColor: colors.surface,
	},
	tab: { flex: 1, alignItems: "center", gap: 2 },
	disc: {
		width: 42,
		height: 42,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.pill,
		backgroundColor: colors.surface,
	},
	focusedDisc: { backgroundColor: colors.primary },
}))
