import { ActivityIndicator, StyleSheet } from "react-native"
import { radius, spacing } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useRemovalConfirmation } from "../../hooks/useRemovalConfirmation"
import { useTheme } from "../../hooks/useTheme"
import type { MediaType } from "../../types/records"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { ProgressBar } from "../ui/ProgressBar"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"

interface PreparationCardProps {
	mediaType: MediaType
	percent: number
	onCancel: () => void
}

export function PreparationCard({ mediaType, percent, onCancel }: PreparationCardProps) {
	const { accents } = useTheme()
	const confirmRemoval = useRemovalConfirmation()
	const label = `Getting your ${mediaType} ready`
	useAnnouncement(label)
	// Only video compression reports progress.
	const hasProgress = mediaType === "video"

	async function cancelPreparation(): Promise<void> {
		if (await confirmRemoval(mediaType)) onCancel()
	}

	return (
		<Card accent="sky" style={styles.card}>
			<Row gap="sm">
				<Column fill gap="xs">
					<Row>
						{!hasProgress && <ActivityIndicator aria-hidden color={accents.sky.text} />}
						<Text variant="small" weight="extraBold" accent="sky" style={styles.text}>
							{hasProgress ? `${label} · ${percent}%` : label}
						</Text>
					</Row>
					{hasProgress && (
						<ProgressBar percent={percent} label={label} accent="sky" trackColor="surface" />
					)}
				</Column>
				<Button label="Cancel" variant="surface" isCompact onPress={cancelPreparation} />
			</Row>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { padding: spacing.sm, borderRadius: radius.button },
	text: { flexShrink: 1 },
})
