import { useController } from "react-hook-form"
import { AccessibilityInfo } from "react-native"
import { JOURNEY_URLS } from "../../../helpers/content"
import { orderSchema } from "../../../helpers/contentSchemas"
import type { AccentName } from "../../../helpers/theme"
import { useAdminForm } from "../../../hooks/useAdminForm"
import { useIsCompactLayout } from "../../../hooks/useIsCompactLayout"
import { useSession } from "../../../hooks/useSession"
import { isRefusal } from "../../../services/api/errors"
import { Badge } from "../../ui/Badge"
import { IconButton } from "../../ui/IconButton"
import { Notice } from "../../ui/Notice"
import { AdminFormScreen } from "../AdminFormScreen"
import { AdminRow } from "../AdminRow"

interface OrderedItem {
	id: string
	title: string
	accent: AccentName
}

interface OrderFormProps {
	title: string
	/** In the server's order. */
	items: OrderedItem[]
	onSave: (ids: string[]) => Promise<unknown>
}

/** Items that are absent from `ids` were created meanwhile, and come last. */
function sortByIds(items: OrderedItem[], ids: string[]): OrderedItem[] {
	const indexesById = new Map(ids.map((id, index) => [id, index]))
	const getIndex = ({ id }: OrderedItem) => indexesById.get(id) ?? ids.length
	return [...items].sort((a, b) => getIndex(a) - getIndex(b))
}

export function OrderForm({ title, items, onSave }: OrderFormProps) {
	const { invalidate } = useSession()
	const isCompact = useIsCompactLayout()
	const form = useAdminForm({
		schema: orderSchema,
		defaultValues: { ids: items.map(({ id }) => id) },
		affectedUrls: JOURNEY_URLS,
		onSave: ({ ids }) =>
			onSave(sortByIds(items, ids).map(({ id }) => id)).catch(async (error: unknown) => {
				// The server refuses a stale list of ids. After the refetch, the next save is complete.
				if (isRefusal(error)) await invalidate(...JOURNEY_URLS)
				throw error
			}),
		getSavedMessage: () => "Order saved",
	})
	const { field } = useController({ control: form.control, name: "ids" })
	const orderedItems = sortByIds(items, field.value)

	function moveItem(item: OrderedItem, targetIndex: number): void {
		const ids = orderedItems.map(({ id }) => id).filter((id) => id !== item.id)
		ids.splice(targetIndex, 0, item.id)
		field.onChange(ids)
		AccessibilityInfo.announceForAccessibility(
			`${item.title} is now ${targetIndex + 1} of ${ids.length}`,
		)
	}

	return (
		<AdminFormScreen title={title} form={form} saveLabel="Save order">
			<Notice icon="map" message="Students see their journey in this order." />
			{orderedItems.map((item, index) => (
				<AdminRow
					key={item.id}
					title={item.title}
					leading={!isCompact && <Badge label={String(index + 1)} accent={item.accent} isLarge />}
					controls={
						<>
							<IconButton
								icon="arrow-up"
								label={`Move ${item.title} up`}
								variant="disc"
								disabled={index === 0}
								onPress={() => moveItem(item, index - 1)}
							/>
							<IconButton
								icon="arrow-down"
								label={`Move ${item.title} down`}
								variant="disc"
								disabled={index === orderedItems.length - 1}
								onPress={() => moveItem(item, index + 1)}
							/>
						</>
					}
				/>
			))}
		</AdminFormScreen>
	)
}
