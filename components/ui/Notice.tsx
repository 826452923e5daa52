import { StyleSheet } from "react-native"
import { radius, spacing, type AccentName } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useTheme } from "../../hooks/useTheme"
import { Icon, type IconName } from "./Icon"
import { Row } from "./Stack"
import { Text } from "./Text"

interface NoticeProps {
	message: string
	accent?: AccentName
	icon?: IconName
}

export function Notice({ message, accent = "sky", icon = "information-circle" }: NoticeProps) {
	const backgroundColor = useTheme().accents[accent].container
	return (
		<Row role={accent === "red" ? "alert" : undefined} style={[styles.notice, { backgroundColor }]}>
			<Icon name={icon} size={20} accent={accent} />
			<Text variant="small" weight="bold" accent={accent} style={styles.message}>
				{message}
			</Text>
		</Row>
	)
}

/** Announces `message`, and renders nothing without one. */
export function ErrorNotice({ message }: { message: string | undefined }) {
	useAnnouncement(message)
	return message ? <Notice message={message} accent="red" icon="alert-circle" /> : null
}

const styles = StyleSheet.create({
	notice: { padding: spacing.sm, borderRadius: radius.input },
	message: { flex: 1 },
})
