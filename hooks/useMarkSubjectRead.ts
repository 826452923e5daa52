import { useIsFocused } from "@react-navigation/native"
import { useEffect, useRef } from "react"
import { useInbox } from "./useInbox"
import { useIsInForeground } from "./useIsInForeground"
import { useEnqueue } from "./useUploadQueue"

type SubjectField = "releaseId" | "submissionId" | "postId"

/** While the screen is visible, marks as read the loaded notifications whose `field` is `subjectId`. */
export function useMarkSubjectRead(field: SubjectField, subjectId: string | undefined): void {
	const { query, isUnread } = useInbox({ revalidateOnMount: false })
	const enqueue = useEnqueue()
	const isFocused = useIsFocused()
	const isInForeground = useIsInForeground()
	// A refused write leaves its notifications unread, and must not be queued again.
	const requestedIds = useRef(new Set<string>())

	useEffect(() => {
		if (!subjectId || !isFocused || !isInForeground) return
		const ids = (query.data ?? [])
			.filter((item) => item[field] === subjectId && isUnread(item))
			.map(({ id }) => id)
			.filter((id) => !requestedIds.current.has(id))
		if (ids.length === 0) return
		ids.forEach((id) => requestedIds.current.add(id))
		void enqueue({ type: "readNotifications", selection: { ids } })
	})
}
