import { Notice } from "../ui/Notice"

/** For a class that is archived, or that the user no longer teaches. */
export function ReadOnlyNotice() {
	return <Notice icon="lock-closed" accent="amber" message="This class is read-only." />
}
