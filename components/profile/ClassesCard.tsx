import type { Profile } from "../../types/records"
import { Badge } from "../ui/Badge"
import { Card } from "../ui/Card"
import { IconTile } from "../ui/IconTile"
import { ListRow } from "../ui/ListRow"
import { SectionHeader } from "../ui/SectionHeader"

export function ClassesCard({ classes }: Pick<Profile, "classes">) {
	if (classes.length === 0) return null
	return (
		<Card>
			<SectionHeader title="My classes" />
			{classes.map(({ id, name, term, archived }) => (
				<ListRow
					key={id}
					title={name}
					subtitle={term}
					leading={<IconTile icon="school" accent={archived ? "neutral" : "sky"} />}
					badge={archived && <Badge label="Archived" icon="archive" />}
				/>
			))}
		</Card>
	)
}
