import { useNavigation } from "@react-navigation/native"
import { getInviteeName } from "../../helpers/invites"
import { formatNumber } from "../../helpers/text"
import { useApiQuery } from "../../hooks/useApiQuery"
import type { Schemas } from "../../types/records"
import { PrintCardsButton } from "../invites/PrintCardsButton"
import { Card } from "../ui/Card"
import { IconTile } from "../ui/IconTile"
import { ListRow } from "../ui/ListRow"

const MAX_COUNTED_INVITES = 100
const NAMED_INVITEE_COUNT = 2

/** Renders nothing when everyone who was invited has joined. */
export function NotJoinedCard({ schoolClass }: { schoolClass: Schemas["ClassSummary"] }) {
	const navigation = useNavigation()
	const { id: classId, name, archived } = schoolClass
	const { data: page } = useApiQuery("/invites", {
		query: { classId, status: "not_joined", limit: MAX_COUNTED_INVITES },
	})
	if (!page?.items.length) return null
	const names = page.items.slice(0, NAMED_INVITEE_COUNT).map(getInviteeName).join(", ")
	return (
		<Card>
			<ListRow
				title={`${formatNumber(page.items.length)}${page.nextCursor ? "+" : ""} not joined yet`}
				subtitle={page.items.length > NAMED_INVITEE_COUNT ? `${names} and others` : names}
				leading={<IconTile icon="ticket" accent="amber" />}
				onPress={() => navigation.navigate("InviteList", { classId })}
			/>
			{!archived && <PrintCardsButton classId={classId} className={name} />}
		</Card>
	)
}
