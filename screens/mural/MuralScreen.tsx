import { ClassTabScreen } from "../../components/layout/TabScreen"
import { Feed } from "../../components/mural/Feed"

export function MuralScreen() {
	return (
		<ClassTabScreen title="Mural">
			{(activeClass) => <Feed schoolClass={activeClass} />}
		</ClassTabScreen>
	)
}
