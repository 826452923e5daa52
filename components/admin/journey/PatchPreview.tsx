import type { AccentName } from "../../../helpers/theme"
import { Card } from "../../ui/Card"
import type { IconName } from "../../ui/Icon"
import { Patch } from "../../ui/Patch"
import { Column, Row } from "../../ui/Stack"
import { Text } from "../../ui/Text"

interface PatchPreviewProps {
	name: string
	caption: string
	icon: IconName
	accent: AccentName
	imageKey?: string | null
}

export function PatchPreview({ name, caption, ...patchProps }: PatchPreviewProps) {
	return (
		<Card accent={patchProps.accent}>
			<Row gap="md">
				<Patch size={88} {...patchProps} />
				<Column fill>
					<Text
						variant="title"
						accent={patchProps.accent}
						numberOfLines={3}
						maxFontSizeMultiplier={1.3}
					>
						{name}
					</Text>
					<Text variant="small">{caption}</Text>
				</Column>
			</Row>
		</Card>
	)
}
