import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { formatClassName } from "../../helpers/text"
import { useClassSelection } from "../../hooks/useActiveClass"
import { useInbox } from "../../hooks/useInbox"
import { Icon } from "../ui/Icon"
import { IconButton } from "../ui/IconButton"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"
import { HeaderBar } from "./HeaderBar"

export interface TabHeaderProps {
	title: string
	/** Replaces the active class, on a tab that does not depend on it. */
	subtitle?: string
	/** Shown before the inbox bell. */
	actions?: ReactNode
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
	const navigation = useNavigation()
	const { classes, activeClass } = useClassSelection()
	const { unreadCount } = useInbox()
	const className = activeClass ? formatClassName(activeClass) : "No class yet"
	const canPickClass = !subtitle && classes.length > 1
	const heading = (
		<>
			<Text
				role="heading"
				variant="title"
				color="primary"
				numberOfLines={1}
				maxFontSizeMultiplier={1.4}
			>
				{title}
			</Text>
			<Row gap="xxs">
				<Text
					variant="small"
					weight="bold"
					color="textMuted"
					numberOfLines={1}
					maxFontSizeMultiplier={1.4}
					style={styles.subtitle}
				>
					{subtitle ?? className}
				</Text>
				{canPickClass && <Icon name="chevron-down" size={16} color="textMuted" />}
			</Row>
		</>
	)
	return (
		<HeaderBar>
			{canPickClass ? (
				<Touchable
					aria-label={`${title}, ${className}. Change class`}
					onPress={() => navigation.navigate("ClassPicker")}
					style={styles.heading}
				>
					{heading}
				</Touchable>
			) : (
				<Column fill>{heading}</Column>
			)}
			{actions}
			<IconButton
				icon="notifications-outline"
				label={unreadCount ? `Inbox, ${unreadCount} unread` : "Inbox"}
				variant="disc"
				badgeCount={unreadCount}
				onPress={() => navigation.navigate("Inbox")}
			/>
		</HeaderBar>
	)
}

const styles = StyleSheet.create({ heading: { flex: 1 }, subtitle: { flexShrink: 1 } })
