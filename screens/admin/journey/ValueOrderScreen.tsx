import { FormLoader } from "../../../components/admin/FormLoader"
import { OrderForm } from "../../../components/admin/journey/OrderForm"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useSession } from "../../../hooks/useSession"

const TITLE = "Reorder values"

export function ValueOrderScreen() {
	const { api } = useSession()
	const query = useApiQuery("/values", {})
	return (
		<FormLoader title={TITLE} query={query}>
			{({ items }) => (
				<OrderForm
					title={TITLE}
					items={items.map(({ id, name, accentColor }) => ({
						id,
						title: name,
						accent: accentColor,
					}))}
					onSave={(ids) => api.request("put", "/values/order", { body: { ids } })}
				/>
			)}
		</FormLoader>
	)
}
