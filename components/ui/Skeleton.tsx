import { View } from "react-native"
import { radius, spacing } from "../../helpers/theme"
import { createThemedStyles } from "../../hooks/useTheme"
import { Card } from "./Card"
import { Column, Row } from "./Stack"

const SHAPES = {
	rows: { cardCount: 6, bodyHeight: 0 },
	cards: { cardCount: 4, bodyHeight: 24 },
	media: { cardCount: 2, bodyHeight: 180 },
}

export type SkeletonShape = keyof typeof SHAPES

export function Skeleton({ shape }: { shape: SkeletonShape }) {
	const styles = useStyles()
	const { cardCount, bodyHeight } = SHAPES[shape]
	return (
		<View accessible role="progressbar" aria-label="Loading" style={styles.container}>
			{Array.from({ length: cardCount }, (_, index) => (
				<Card key={index}>
					<Row gap="sm">
						<View style={[styles.block, styles.avatar]} />
						<Column fill gap="xs">
							<View style={[styles.block, styles.title]} />
							<View style={[styles.block, styles.subtitle]} />
						</Column>
					</Row>
					{bodyHeight > 0 && <View style={[styles.block, { height: bodyHeight }]} />}
				</Card>
			))}
		</View>
	)
}

const useStyles = createThemedStyles(({ accents }) => ({
	container: { flex: 1, gap: spacing.sm, padding: spacing.md, overflow: "hidden" },
	block: { borderRadius: radius.input, backgroundColor: accents.neutral.container },
	avatar: { width: 44, height: 44 },
	title: { width: "65%", height: 14 },
	subtitle: { width: "40%", height: 12 },
}))
