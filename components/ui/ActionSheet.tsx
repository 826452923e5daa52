import type { AccentName } from "../../helpers/theme"
import type { IconName } from "./Icon"
import { IconTile } from "./IconTile"
import { ListRow } from "./ListRow"
import { Sheet, type SheetProps } from "./Sheet"

export interface SheetAction {
	label: string
	description?: string
	icon: IconName
	/** Red marks a destructive action. */
	accent?: AccentName
	onPress: () => void
}

interface ActionSheetProps extends Omit<SheetProps, "children"> {
	/** A false entry is left out, so that `canEdit && {...}` works. */
	actions: (SheetAction | false)[]
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
	return (
		<Sheet {...sheetProps}>
			{actions
				.filter((action) => action !== false)
				.map(({ label, description, icon, accent = "sky", onPress }, index) => (
					<ListRow
						key={index}
						title={label}
						subtitle={description}
						titleColor={accent === "red" ? "error" : "text"}
						leading={<IconTile icon={icon} accent={accent} />}
						trailing={null}
						onPress={() => {
							sheetProps.onClose()
							onPress()
						}}
					/>
				))}
		</Sheet>
	)
}
