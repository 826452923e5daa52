import { useClass } from "../../hooks/useActiveClass"
import { ArchivedNotice } from "../ui/ArchivedNotice"
import { Notice } from "../ui/Notice"

/** For a class that is archived, or that the user no longer teaches. */
export function ReadOnlyNotice({ classId }: { classId: string }) {
	const isArchived = useClass(classId)?.archived
	if (isArchived) return <ArchivedNotice />
	return <Notice icon="lock-closed" accent="amber" message="This class is read-only." />
}
