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
	/** For a notice that reports the result of an action. */
	isAnnounced?: boolean
}

export function Notice({
	message,
	accent = "sky",
	icon = "information-circle",
	isAnnounced,
}: NoticeProps) {
	const backgroundColor = useTheme().accents[accent].container
	useAnnouncement(isAnnounced ? message : undefined)
	return (
		<Row role={accent === "red" ? "alert" : undefined} style={[styles.notice, { backgroundColor }]}>
			<Icon name={icon} size={20} accent={accent} isInline />
			<Text variant="small" weight="bold" accent={accent} style={styles.message}>
				{message}
			</Text>
		</Row>
	)
}

/** Announces `message`, and renders nothing without one. */
export function ErrorNotice({ message }: { message: string | undefined }) {
	return message ? <Notice message={message} accent="red" icon="alert-circle" isAnnounced /> : null
}

const styles = StyleSheet.create({
	notice: { padding: spacing.sm, borderRadius: radius.input },
	message: { flex: 1 },
})
