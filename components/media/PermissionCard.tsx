import { StyleSheet } from "react-native"
import { radius, spacing } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useServices } from "../../hooks/useAppRuntime"
import { useServerAction } from "../../hooks/useServerAction"
import type { PickSource } from "../../services/types"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"

interface PermissionCardProps {
	source: PickSource
	allowsText: boolean
	onDismiss: () => void
}

const PERMISSION_TEXTS = {
	camera: {
		title: "The camera is turned off",
		reason: "Kindpatch needs the camera to take your photo or video. You can allow it in Settings.",
	},
	gallery: {
		title: "Your photos are turned off",
		reason: "Kindpatch needs your photos so that you can choose one. You can allow it in Settings.",
	},
}

export function PermissionCard({ source, allowsText, onDismiss }: PermissionCardProps) {
	const { mediaPicker } = useServices()
	const { runAction } = useServerAction()
	const { title, reason } = PERMISSION_TEXTS[source]
	useAnnouncement(title)
	return (
		<Card accent="amber" style={styles.card}>
			<Row>
				<Icon name={source === "camera" ? "camera" : "images"} accent="amber" isInline />
				<Text weight="extraBold" accent="amber" style={styles.text}>
					{title}
				</Text>
			</Row>
			<Text variant="small">{allowsText ? `${reason} You can still send text.` : reason}</Text>
			<Row wrap>
				<Button
					label="Open Settings"
					variant="surface"
					isCompact
					onPress={() => runAction(mediaPicker.openPermissionSettings)}
				/>
				<Button label="Not now" variant="text" isCompact onPress={onDismiss} />
			</Row>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { gap: spacing.xs, padding: spacing.sm, borderRadius: radius.button },
	text: { flex: 1 },
})
