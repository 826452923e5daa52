import type { ReactNode } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { spacing } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import { Row } from "../ui/Stack"

export function HeaderBar({ children }: { children: ReactNode }) {
	const styles = useStyles()
	const { top } = useSafeAreaInsets()
	return <Row style={[styles.bar, { paddingTop: top + spacing.xs }]}>{children}</Row>
}

const useStyles = createThemedStyles(({ colors }) => ({
	bar: {
		paddingHorizontal: spacing.md,
		paddingBottom: spacing.sm,
		borderBottomWidth: 1,
		borderBottomColor: colors.border,
		backgroundColor: colors.surface,
	},
}))
