import { useEffect } from "react"
import { StyleSheet } from "react-native"
import { formatCount, getFirstName } from "../../helpers/text"
import { spacing } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { useServices } from "../../hooks/useAppRuntime"
import { useCountUp } from "../../hooks/useCountUp"
import { useProfile } from "../../hooks/useProfile"
import type { Schemas } from "../../types/records"
import { Avatar } from "../ui/Avatar"
import { Badge } from "../ui/Badge"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"
import { Patch } from "../ui/Patch"
import { ProgressBar } from "../ui/ProgressBar"
import { ScrollContent } from "../ui/ScrollContent"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"
import { CelebrationHero } from "./CelebrationHero"
import { PointsMedal } from "./PointsMedal"

type Celebration = Schemas["Celebration"]

function renderPatch({ icon, accentColor, imageKey }: Schemas["PatchProgress"], size: number) {
	return <Patch icon={icon} accent={accentColor} imageKey={imageKey} size={size} />
}

function describeCelebration({ newPatches: [patch], points, value }: Celebration, name: string) {
	if (!patch) {
		return {
			overline: "Mission approved",
			title: `Well done, ${getFirstName(name)}!`,
			message: `You earned ${formatCount(points, "point")}.`,
		}
	}
	return {
		overline: "New patch",
		title: patch.name,
		message: `You finished ${formatCount(patch.ruleMissionsApproved, `${value.name} mission`)}.`,
	}
}

/** One approval. Key it by the submission, so that its animations start again. */
export function CelebrationContent({ celebration }: { celebration: Celebration }) {
	const { missionTitle, points, value, feedback, reviewer, newPatches } = celebration
	const [mainPatch, ...otherPatches] = newPatches
	const { overline, title, message } = describeCelebration(celebration, useProfile().name)
	const { haptics } = useServices()
	const countedPoints = useCountUp(points)
	const previousPercent = (100 * (value.approvedCount - 1)) / value.missionCount
	useAnnouncement(`${overline}. ${title} ${message}`)
	useEffect(() => haptics.notifySuccess(), [haptics])

	return (
		<ScrollContent>
			<Column gap="sm" justify="center" style={styles.content}>
				<CelebrationHero
					renderArtwork={(size) =>
						mainPatch ? (
							renderPatch(mainPatch, size)
						) : (
							<PointsMedal points={countedPoints} size={size} />
						)
					}
				/>
				<Column gap="xxs" style={styles.heading}>
					<Text weight="extraBold" color="primary" align="center">
						{overline}
					</Text>
					<Text role="heading" variant="display" align="center">
						{title}
					</Text>
					<Text color="textMuted" align="center">
						{message}
					</Text>
				</Column>
				<Card>
					<Row gap="sm">
						<Column fill>
							<Text weight="extraBold">{missionTitle}</Text>
							<Text variant="small" color="textMuted">
								{value.name} · {value.approvedCount} of {value.missionCount}
							</Text>
						</Column>
						<Badge
							label={`+${countedPoints}`}
							spokenLabel={formatCount(points, "point")}
							icon="star"
							accent="amber"
							isLarge
						/>
					</Row>
					<ProgressBar
						percent={countedPoints === points ? value.percent : previousPercent}
						label={value.name}
						accent={value.accentColor}
					/>
					{!!feedback && (
						<Row gap="sm">
							{reviewer && <Avatar person={reviewer} size={36} />}
							<Column fill>
								<Text>“{feedback}”</Text>
								<Text variant="caption" weight="bold" color="textMuted">
									{reviewer?.name ?? "Your teacher"}
								</Text>
							</Column>
						</Row>
					)}
				</Card>
				{otherPatches.map((patch) => (
					<Card key={patch.id}>
						<ListRow
							title={patch.name}
							subtitle="Another new patch!"
							leading={renderPatch(patch, 56)}
						/>
					</Card>
				))}
			</Column>
		</ScrollContent>
	)
}

const styles = StyleSheet.create({
	content: { flexGrow: 1 },
	heading: { marginVertical: spacing.xs },
})
