import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { radius, spacing } from "../../helpers/theme"
import type { Person } from "../../types/records"
import { Avatar } from "../ui/Avatar"
import { Card } from "../ui/Card"
import { Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { AuthorLine } from "./AuthorLine"

interface CommentBubbleProps {
	author: Person
	createdAt: string
	text: string
	menu: ReactNode
	badge?: ReactNode
	isPending?: boolean
}

export function CommentBubble(props: CommentBubbleProps) {
	const { author, createdAt, text, menu, badge, isPending } = props
	return (
		<Row align="flex-start">
			<Avatar person={author} size={36} />
			<Card isPending={isPending} style={styles.bubble}>
				<Row gap="sm">
					<AuthorLine author={author} createdAt={createdAt} />
					{menu}
				</Row>
				<Text selectable>{text}</Text>
				{!!badge && <Row>{badge}</Row>}
			</Card>
		</Row>
	)
}

const styles = StyleSheet.create({
	bubble: {
		flex: 1,
		gap: spacing.xxs,
		paddingTop: spacing.xs,
		paddingBottom: spacing.sm,
		borderRadius: radius.button,
		borderTopLeftRadius: spacing.xxs,
	},
})
