import { useNavigation } from "@react-navigation/native"
import { usePagedQuery } from "../../hooks/useApiQuery"
import { Card } from "../ui/Card"
import { IconTile } from "../ui/IconTile"
import { ListRow } from "../ui/ListRow"

/** Staff's way into the Reports screen. */
export function ReportsRow() {
	const navigation = useNavigation()
	const { data: reports, hasMore } = usePagedQuery("/content-reports", {})
	const openCount = reports?.length ?? 0
	const status = openCount ? `${openCount}${hasMore ? "+" : ""} to look at` : "All clear"
	return (
		<Card>
			<ListRow
				title="Reports"
				subtitle={reports && status}
				leading={<IconTile icon="shield-checkmark" accent={openCount ? "red" : "green"} />}
				onPress={() => navigation.navigate("Reports")}
			/>
		</Card>
	)
}
