import { useWindowDimensions } from "react-native"
import type { AccentName } from "../../../helpers/theme"
import { useIsCompactLayout } from "../../../hooks/useIsCompactLayout"
import { Card } from "../../ui/Card"
import type { IconName } from "../../ui/Icon"
import { Patch } from "../../ui/Patch"
import { Column, Row } from "../../ui/Stack"
import { Text } from "../../ui/Text"

/** At normal text size. With less room, the text moves below the patch. */
const MIN_TEXT_WIDTH = 110

interface PatchPreviewProps {
	name: string
	caption: string
	icon: IconName
	accent: AccentName
	imageKey?: string | null
}

export function PatchPreview({ name, caption, ...patchProps }: PatchPreviewProps) {
	const isCompact = useIsCompactLayout()
	const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale
	return (
		<Card accent={patchProps.accent}>
			<Row wrap gap="md">
				<Patch size={isCompact ? 64 : 88} {...patchProps} />
				<Column style={{ flexGrow: 1, flexBasis }}>
					<Text
						variant={isCompact ? "subtitle" : "title"}
						accent={patchProps.accent}
						numberOfLines={3}
					>
						{name}
					</Text>
					<Text variant="small">{caption}</Text>
				</Column>
			</Row>
		</Card>
	)
}
