import { ClassTabScreen } from "../../components/layout/TabScreen"
import { RosterExportButton } from "../../components/roster/RosterExportButton"
import { RosterSection } from "../../components/roster/RosterSection"

export function RosterScreen() {
	return (
		<ClassTabScreen title="Roster" actions={<RosterExportButton />}>
			{({ id }) => <RosterSection classId={id} />}
		</ClassTabScreen>
	)
}
