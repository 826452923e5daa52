import { Fragment, type ReactNode } from "react"
import { View } from "react-native"
import { spacing } from "../../helpers/theme"
import { useActiveClass, type ActiveClass } from "../../hooks/useActiveClass"
import { useProfile } from "../../hooks/useProfile"
import { createThemedStyles } from "../../hooks/useTheme"
import { ArchivedNotice } from "../ui/ArchivedNotice"
import { PointsBadge } from "../ui/PointsBadge"
import { UploadsBanner } from "../uploads/UploadsBanner"
import { NoClass } from "./NoClass"
import { OfflineBanner } from "./OfflineBanner"
import { TabHeader, type TabHeaderProps } from "./TabHeader"

/** The frame of a tab that works without a class. */
export function TabScreen({ children, ...headerProps }: TabHeaderProps & { children: ReactNode }) {
	const styles = useStyles()
	return (
		<View style={styles.screen}>
			<TabHeader {...headerProps} />
			<OfflineBanner />
			<UploadsBanner />
			{children}
		</View>
	)
}

interface ClassContentProps {
	/** Mounted anew for each class. */
	children: (activeClass: ActiveClass) => ReactNode
}

type ClassTabScreenProps = ClassContentProps & Omit<TabHeaderProps, "subtitle">

/** The frame of a class's tab, with a student's points. */
export function ClassTabScreen({ title, actions, children }: ClassTabScreenProps) {
	const { role, totalPoints } = useProfile()
	const points = role === "student" && <PointsBadge points={totalPoints} isLarge />
	return (
		<TabScreen title={title} actions={actions ?? points}>
			<ClassContent>{children}</ClassContent>
		</TabScreen>
	)
}

/** Content of the active class, with the archived and no-class states. */
export function ClassContent({ children }: ClassContentProps) {
	const activeClass = useActiveClass()
	return (
		<>
			{activeClass?.archived && (
				<Toolbar>
					<ArchivedNotice />
				</Toolbar>
			)}
			{activeClass ? (
				<Fragment key={activeClass.id}>{children(activeClass)}</Fragment>
			) : (
				<NoClass />
			)}
		</>
	)
}

/** Controls that stay above a list: a segmented control, a search field, chips. */
export function Toolbar({ children }: { children: ReactNode }) {
	return <View style={useStyles().toolbar}>{children}</View>
}

const useStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	// Covers half of the list's top padding, so that scrolled rows stop short of the controls.
	toolbar: {
		zIndex: 1,
		gap: spacing.sm,
		marginBottom: -spacing.xs,
		padding: spacing.md,
		paddingBottom: spacing.xs,
		backgroundColor: colors.background,
	},
}))
