import { StyleSheet } from "react-native"
import type { AccentName } from "../../helpers/theme"
import { Icon, type IconName } from "./Icon"
import { Row } from "./Stack"
import { Text } from "./Text"

interface SectionHeaderProps {
	title: string
	detail?: string
	icon?: IconName
	accent?: AccentName
}

export function SectionHeader({ title, detail, icon, accent }: SectionHeaderProps) {
	return (
		<Row wrap style={styles.row}>
			<Row style={styles.heading}>
				{icon && <Icon name={icon} size={18} accent={accent} isInline />}
				<Text role="heading" variant="subtitle" accent={accent} style={styles.title}>
					{title}
				</Text>
			</Row>
			{!!detail && (
				<Text variant="small" color="textMuted">
					{detail}
				</Text>
			)}
		</Row>
	)
}

const styles = StyleSheet.create({
	row: { rowGap: 0 },
	heading: { flexGrow: 1, flexShrink: 1 },
	title: { flexShrink: 1 },
})
