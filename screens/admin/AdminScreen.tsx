import { useNavigation } from "@react-navigation/native"
import { AreaTiles } from "../../components/admin/AreaTiles"
import { SetupChecklist } from "../../components/admin/SetupChecklist"
import { TabScreen } from "../../components/layout/TabScreen"
import { Card } from "../../components/ui/Card"
import { IconTile } from "../../components/ui/IconTile"
import { ListRow } from "../../components/ui/ListRow"
import { Patch } from "../../components/ui/Patch"
import { ScrollContent } from "../../components/ui/ScrollContent"
import { formatCount } from "../../helpers/text"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useRefreshControl } from "../../hooks/useRefreshControl"
import { useRefreshOnReturn } from "../../hooks/useRefreshOnReturn"

/** Every area opens without the summary, which only adds counts and the checklist. */
export function AdminScreen() {
	const navigation = useNavigation()
	const { data: summary, error, refresh } = useApiQuery("/school/summary", {})
	const refreshControl = useRefreshControl(refresh)
	useRefreshOnReturn(refresh)

	return (
		<TabScreen title="Admin" subtitle="Whole school">
			<ScrollContent refreshControl={refreshControl}>
				{!summary && !!error && (
					<Card accent="amber">
						<ListRow
							title="The counts didn’t load"
							subtitle="Tap to try again"
							leading={<Patch icon="rainy" accent="amber" size={44} />}
							trailing={null}
							onPress={refresh}
						/>
					</Card>
				)}
				{!!summary?.erasureRequestCount && (
					<Card accent="amber">
						<ListRow
							title={formatCount(summary.erasureRequestCount, "erasure request")}
							subtitle="Waiting for you to confirm"
							leading={<Patch icon="hourglass" accent="amber" size={44} />}
							onPress={() => navigation.navigate("UserList", { filter: "erasure" })}
						/>
					</Card>
				)}
				{summary && <SetupChecklist summary={summary} />}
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
		</TabScreen>
	)
}
