import { Notice } from "./Notice"

export function ArchivedNotice() {
	return (
		<Notice icon="archive" accent="amber" message="This class is archived. You can only read it." />
	)
}
