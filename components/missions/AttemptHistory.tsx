import { useRef, useState, type RefObject } from "react"
import type { LayoutChangeEvent } from "react-native"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"
import type { Attempt } from "../../helpers/studentMissions"
import { Button } from "../ui/Button"
import { Column } from "../ui/Stack"
import { AttemptCard } from "./AttemptCard"
import { TeacherFeedback } from "./TeacherFeedback"

interface AttemptHistoryProps {
	/** Oldest first. They are shown newest first. */
	attempts: Attempt[]
	classId: string
	/** The parent scroll view, which brings the expanded history into view. */
	scrollRef: RefObject<KeyboardAwareScrollViewRef | null>
}

export function AttemptHistory({ attempts, classId, scrollRef }: AttemptHistoryProps) {
	const [isExpanded, setIsExpanded] = useState(false)
	const isScrollPending = useRef(false)

	function toggleHistory(): void {
		isScrollPending.current = !isExpanded
		setIsExpanded(!isExpanded)
	}

	function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
		if (isScrollPending.current) scrollRef.current?.scrollTo({ y: nativeEvent.layout.y })
		isScrollPending.current = false
	}

	if (attempts.length === 0) return null
	return (
		<Column gap="sm" onLayout={handleLayout}>
			<Button
				label={`Earlier attempts (${attempts.length})`}
				icon={isExpanded ? "chevron-up" : "chevron-down"}
				variant="text"
				isCompact
				aria-expanded={isExpanded}
				onPress={toggleHistory}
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
		</Column>
	)
}
