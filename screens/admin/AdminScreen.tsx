import { useFocusEffect, useNavigation } from "@react-navigation/native"
import { useCallback } from "react"
import { AreaTiles } from "../../components/admin/AreaTiles"
import { SetupChecklist } from "../../components/admin/SetupChecklist"
import { TabScreen } from "../../components/layout/TabScreen"
import { Card } from "../../components/ui/Card"
import { IconTile } from "../../components/ui/IconTile"
import { ListRow } from "../../components/ui/ListRow"
import { QueryContent } from "../../components/ui/QueryContent"
import { ScrollContent } from "../../components/ui/ScrollContent"
import { formatCount } from "../../helpers/text"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useRefreshControl } from "../../hooks/useRefreshControl"

export function AdminScreen() {
	const navigation = useNavigation()
	const query = useApiQuery("/school/summary", {})
	const { refresh } = query
	const refreshControl = useRefreshControl(refresh)
	useFocusEffect(useCallback(() => void refresh(), [refresh]))

	return (
		<TabScreen title="Admin" subtitle="Whole school">
			<QueryContent query={query} skeleton="cards">
				{(summary) => (
					<ScrollContent refreshControl={refreshControl}>
						{summary.erasureRequestCount > 0 && (
							<Card accent="amber">
								<ListRow
									title={formatCount(summary.erasureRequestCount, "erasure request")}
									subtitle="Waiting for you to confirm"
									leading={<IconTile icon="hourglass" accent="amber" />}
									onPress={() => navigation.navigate("UserList", { filter: "erasure" })}
								/>
							</Card>
						)}
						<SetupChecklist summary={summary} />
						<AreaTiles summary={summary} />
						<Card>
							<ListRow
								title="Import a class list"
								subtitle="One class or the whole school"
								leading={<IconTile icon="document-text" accent="green" />}
								onPress={() => navigation.navigate("RosterImport", {})}
							/>
							<ListRow
								title="Invites"
								subtitle="Who has not joined yet"
								leading={<IconTile icon="ticket" accent="amber" />}
								onPress={() => navigation.navigate("InviteList", {})}
							/>
							<ListRow
								title="Audit log"
								subtitle="What staff have done"
								leading={<IconTile icon="receipt" accent="neutral" />}
								onPress={() => navigation.navigate("AuditLog")}
							/>
						</Card>
					</ScrollContent>
				)}
			</QueryContent>
		</TabScreen>
	)
}
