import type { ComponentProps } from "react"
import { GroupedRow } from "../ui/GroupedRow"
import { List } from "../ui/List"

/** A `List` whose rows share one card. */
export function GroupedList<Item>({ renderItem, ...props }: ComponentProps<typeof List<Item>>) {
	const lastIndex = (props.data?.length ?? 0) - 1
	return (
		<List
			{...props}
			ItemSeparatorComponent={null}
			renderItem={(info) => (
				<GroupedRow isFirst={info.index === 0} isLast={info.index === lastIndex}>
					{renderItem?.(info)}
				</GroupedRow>
			)}
		/>
	)
}
