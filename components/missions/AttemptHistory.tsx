import { useState } from "react"
import type { Attempt } from "../../helpers/studentMissions"
import { Button } from "../ui/Button"
import { AttemptCard } from "./AttemptCard"
import { TeacherFeedback } from "./TeacherFeedback"

interface AttemptHistoryProps {
	/** Oldest first. They are shown newest first. */
	attempts: Attempt[]
	classId: string
}

export function AttemptHistory({ attempts, classId }: AttemptHistoryProps) {
	const [isExpanded, setIsExpanded] = useState(false)
	if (attempts.length === 0) return null
	return (
		<>
			<Button
				label={`Earlier attempts (${attempts.length})`}
				icon={isExpanded ? "chevron-up" : "chevron-down"}
				variant="text"
				isCompact
				aria-expanded={isExpanded}
				onPress={() => setIsExpanded(!isExpanded)}
			/>
			{isExpanded &&
				[...attempts].reverse().map((attempt) => (
					<AttemptCard
						key={attempt.id}
						title={`Attempt ${attempt.attempt}`}
						attempt={attempt}
						classId={classId}
					>
						<TeacherFeedback attempt={attempt} />
					</AttemptCard>
				))}
		</>
	)
}
