import { StackActions, useNavigation } from "@react-navigation/native"
import type { DisplayedMission } from "../../hooks/useStudentMissions"
import type { RootParams } from "../../types/navigation"
import { Button } from "../ui/Button"

/** The footer of a mission that has no form. */
export function OutcomeAction({ mission: { status, value } }: { mission: DisplayedMission }) {
	const navigation = useNavigation()
	const openTab = (tab: RootParams["Tabs"]) => navigation.dispatch(StackActions.popTo("Tabs", tab))

	if (status === "attempt_limit_reached") {
		return <Button label="Send again" icon="paper-plane" disabled />
	}
	if (status === "done") {
		return (
			<Button
				label="See my journey"
				icon="map"
				onPress={() => openTab({ screen: "Journey", params: { valueId: value.id } })}
			/>
		)
	}
	return (
		<Button
			label="Find a mission"
			icon="flag"
			onPress={() => openTab({ screen: "Missions", params: { segment: "available" } })}
		/>
	)
}
