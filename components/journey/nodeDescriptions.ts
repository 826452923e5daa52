import { formatDate } from "../../helpers/dates"
import type { MissionNode, NodeRow } from "../../helpers/journeyRows"
import { formatDueStatus } from "../../helpers/studentMissions"
import { formatCount } from "../../helpers/text"

interface NodeDescription {
	title: string
	caption: string
	/** States what the disc shows only with its icon and colour. */
	spokenLabel: string
}

const SPOKEN_STATUSES = {
	available: "open",
	in_review: "in review",
	done: "done",
	attempt_limit_reached: "attempt limit reached",
}

function getMissionCaption({ status, mission }: MissionNode): string {
	if (status === "done") return `Done · +${formatCount(mission.points, "point")}`
	if (status === "in_review") return "In review"
	if (status === "attempt_limit_reached") return "Attempt limit reached"
	return formatDueStatus(status, mission.dueAt)
}

export function describeNode({ node, value }: NodeRow, isNext: boolean): NodeDescription {
	if (node.kind === "comingSoon") {
		return { title: "Coming soon", caption: "Not open yet", spokenLabel: "Coming soon" }
	}
	if (node.kind === "patch") {
		const { name, awardedAt, ruleMissionsApproved } = node.patch
		const title = `${name} patch`
		if (awardedAt) {
			const caption = `Earned ${formatDate(awardedAt)}`
			return { title, caption, spokenLabel: `${title}, ${caption}` }
		}
		const remainder = `${ruleMissionsApproved - value.approvedCount} more to go`
		return {
			title,
			caption: `Locked · ${remainder}`,
			spokenLabel: `${title}, locked, ${remainder}`,
		}
	}
	const { title, points } = node.mission
	const caption = getMissionCaption(node)
	const spokenParts = [
		title,
		isNext ? "up next" : SPOKEN_STATUSES[node.status],
		formatCount(points, "point"),
		...(node.status === "available" ? [caption] : []),
	]
	return {
		title,
		caption: isNext ? `Up next · +${points}` : caption,
		spokenLabel: spokenParts.join(", "),
	}
}
