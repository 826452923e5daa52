import { useCallback, useState, type ReactNode } from "react"
import { ScrollView } from "react-native"
import { radius, spacing } from "../../helpers/theme"
import { ConfirmContext, type Confirmation } from "../../hooks/useOverlays"
import { createThemedStyles } from "../../hooks/useTheme"
import { Button } from "./Button"
import { Overlay } from "./Overlay"
import { Text } from "./Text"

interface OpenConfirmation extends Confirmation {
	resolve: (isConfirmed: boolean) => void
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
	const styles = useStyles()
	const [dialog, setDialog] = useState<OpenConfirmation>()
	const confirm = useCallback(
		(confirmation: Confirmation) =>
			new Promise<boolean>((resolve) => setDialog({ ...confirmation, resolve })),
		[],
	)

	function closeDialog(isConfirmed: boolean): void {
		setDialog(undefined)
		dialog?.resolve(isConfirmed)
	}

	return (
		<ConfirmContext value={confirm}>
			{children}
			{dialog && (
				<Overlay label={dialog.title} onClose={() => closeDialog(false)} style={styles.overlay}>
					<ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
						<Text role="heading" variant="title" align="center">
							{dialog.title}
						</Text>
						{!!dialog.message && (
							<Text color="textMuted" align="center">
								{dialog.message}
							</Text>
						)}
						<Button
							label={dialog.confirmLabel}
							variant={dialog.isDestructive ? "danger" : "primary"}
							onPress={() => closeDialog(true)}
							style={styles.confirmButton}
						/>
						<Button
							label={dialog.cancelLabel ?? "Cancel"}
							variant="muted"
							onPress={() => closeDialog(false)}
						/>
					</ScrollView>
				</Overlay>
			)}
		</ConfirmContext>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	overlay: { justifyContent: "center", padding: spacing.lg },
	dialog: {
		flexGrow: 0,
		maxHeight: "90%",
		borderRadius: radius.sheet,
		backgroundColor: colors.surface,
	},
	content: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.sm },
	confirmButton: { marginTop: spacing.sm },
}))
