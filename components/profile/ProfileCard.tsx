import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { formatNumber } from "../../helpers/text"
import { radius, spacing, type AccentName } from "../../helpers/theme"
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout"
import { useTheme } from "../../hooks/useTheme"
import type { Profile } from "../../types/records"
import { Avatar } from "../ui/Avatar"
import { Badge } from "../ui/Badge"
import { Card } from "../ui/Card"
import { RoleBadge } from "../ui/RoleBadge"
import { Column, Row } from "../ui/Stack"
import { Text } from "../ui/Text"

interface ProfileCardProps {
	profile: Profile
	localPhotoUri?: string
	action?: ReactNode
}

export function ProfileCard({ profile, localPhotoUri, action }: ProfileCardProps) {
	const missionCount = profile.progress.reduce((sum, value) => sum + value.approvedCount, 0)
	const patchCount = profile.patches.filter((patch) => patch.awardedAt).length
	const isCompact = useIsCompactLayout()
	const contactDetails = (
		<Column>
			<Text variant="small" color="textMuted" selectable>
				{profile.email}
			</Text>
			{!!profile.phone && (
				<Text variant="small" color="textMuted" selectable>
					{profile.phone}
				</Text>
			)}
		</Column>
	)
	return (
		<Card>
			<Row gap="sm">
				<Avatar person={profile} size={isCompact ? 48 : 64} localUri={localPhotoUri} />
				<Column fill>
					<Text variant="subtitle">{profile.name}</Text>
					{!isCompact && contactDetails}
				</Column>
				{action}
			</Row>
			{isCompact && contactDetails}
			<Row wrap>
				<RoleBadge userRole={profile.role} />
				{profile.classes.map(({ id, name, archived }) => (
					<Badge key={id} label={name} accent="sky" icon={archived ? "archive" : undefined} />
				))}
			</Row>
			{profile.role === "student" && (
				<Row align="stretch">
					<Statistic
						label="Points"
						singularLabel="Point"
						count={profile.totalPoints}
						accent="amber"
					/>
					<Statistic label="Missions" singularLabel="Mission" count={missionCount} accent="mint" />
					<Statistic label="Patches" singularLabel="Patch" count={patchCount} accent="rose" />
				</Row>
			)}
		</Card>
	)
}

interface StatisticProps {
	label: string
	singularLabel: string
	count: number
	accent: AccentName
}

function Statistic({ label, singularLabel, count, accent }: StatisticProps) {
	const backgroundColor = useTheme().accents[accent].container
	return (
		<Column
			fill
			align="center"
			accessible
			role="img"
			aria-label={`${label}: ${count}`}
			style={[styles.statistic, { backgroundColor }]}
		>
			<Text variant="title" accent={accent} maxFontSizeMultiplier={1.3}>
				{formatNumber(count)}
			</Text>
			<Text variant="caption" weight="bold" accent={accent} maxFontSizeMultiplier={1.5}>
				{count === 1 ? singularLabel : label}
			</Text>
		</Column>
	)
}

const styles = StyleSheet.create({
	statistic: { paddingVertical: spacing.xs, borderRadius: radius.button },
})
