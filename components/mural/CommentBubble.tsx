import type { ReactNode } from "react"
import { View } from "react-native"
import { radius, spacing } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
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
	const styles = useStyles()
	return (
		<Row align="flex-start">
			<View style={styles.avatarRing}>
				<Avatar person={author} size={34} />
			</View>
			<Card isPending={isPending} style={styles.bubble}>
				<Row gap="sm">
					<AuthorLine author={author} createdAt={createdAt} isBrief />
					{menu}
				</Row>
				<Text selectable>{text}</Text>
				{!!badge && <Row>{badge}</Row>}
			</Card>
		</Row>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	avatarRing: { padding: 2, borderRadius: radius.pill, backgroundColor: colors.surface },
	bubble: {
		flex: 1,
		gap: spacing.xxs,
		paddingTop: spacing.xs,
		paddingBottom: spacing.sm,
		borderRadius: radius.button,
		borderTopLeftRadius: spacing.xxs,
	},
}))
