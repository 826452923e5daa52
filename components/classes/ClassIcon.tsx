import { IconTile } from "../ui/IconTile"

export function ClassIcon({ isArchived }: { isArchived: boolean }) {
	if (isArchived) return <IconTile icon="archive" accent="neutral" />
	return <IconTile icon="school" accent="sky" />
}
