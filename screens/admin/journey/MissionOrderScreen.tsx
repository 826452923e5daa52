import { FormLoader } from "../../../components/admin/FormLoader"
import { OrderForm } from "../../../components/admin/journey/OrderForm"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useSession } from "../../../hooks/useSession"
import type { ScreenProps } from "../../../types/navigation"

const TITLE = "Reorder missions"

export function MissionOrderScreen({ route }: ScreenProps<"MissionOrder">) {
	const { valueId } = route.params
	const { api } = useSession()
	const query = useApiQuery("/missions", {})
	return (
		<FormLoader title={TITLE} query={query}>
			{({ items }) => (
				<OrderForm
					title={TITLE}
					items={items
						.filter((mission) => mission.valueId === valueId)
						.map(({ id, title, value }) => ({ id, title, accent: value.accentColor }))}
					onSave={(ids) =>
						api.request("put", "/values/{value_id}/mission-order", {
							path: { value_id: valueId },
							body: { ids },
						})
					}
				/>
			)}
		</FormLoader>
	)
}
