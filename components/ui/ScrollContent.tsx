import type { ReactElement, ReactNode, Ref } from "react"
import { StyleSheet, type RefreshControlProps } from "react-native"
import {
	KeyboardAwareScrollView,
	type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller"
import { sizes, spacing } from "../../helpers/theme"

/** Keeps the focused field clear of a screen's footer, which rides on the keyboard. */
const FOOTER_CLEARANCE = sizes.button + 2 * spacing.sm + spacing.xl

interface ScrollContentProps {
	children: ReactNode
	refreshControl?: ReactElement<RefreshControlProps>
	ref?: Ref<KeyboardAwareScrollViewRef>
}

/** A scrolling column of cards with the screen's gutters. */
export function ScrollContent({ children, refreshControl, ref }: ScrollContentProps) {
	return (
		<KeyboardAwareScrollView
			ref={ref}
			bottomOffset={FOOTER_CLEARANCE}
			keyboardShouldPersistTaps="handled"
			refreshControl={refreshControl}
			contentContainerStyle={styles.content}
		>
			{children}
		</KeyboardAwareScrollView>
	)
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.sm, padding: spacing.md } })
