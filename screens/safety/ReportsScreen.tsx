import { DetailScreen } from "../../components/layout/DetailScreen"
import { ReportCard } from "../../components/safety/ReportCard"
import { List } from "../../components/ui/List"
import { QueryContent } from "../../components/ui/QueryContent"
import { usePagedQuery } from "../../hooks/useApiQuery"

export function ReportsScreen() {
	const query = usePagedQuery("/content-reports", {})
	return (
		<DetailScreen title="Reports">
			<QueryContent query={query} skeleton="cards">
				{(reports) => (
					<List
						query={query}
						data={reports}
						keyExtractor={({ id }) => id}
						renderItem={({ item }) => <ReportCard report={item} />}
						empty={{
							icon: "shield-checkmark",
							accent: "green",
							title: "All clear",
							message: "When someone reports a post or a comment, it shows here.",
						}}
					/>
				)}
			</QueryContent>
		</DetailScreen>
	)
}
