import { useNavigation } from "@react-navigation/native"
import { useProfile } from "../../hooks/useProfile"
import { useSession } from "../../hooks/useSession"
import { EmptyState } from "../ui/EmptyState"
import { ScrollContent } from "../ui/ScrollContent"

export function NoClass() {
	const navigation = useNavigation()
	const { invalidate } = useSession()
	const isCoordinator = useProfile().role === "coordinator"
	return (
		<ScrollContent>
			{isCoordinator ? (
				<EmptyState
					icon="school"
					title="No classes yet"
					message="Each class gets its own mural, lessons and missions."
					action={{ label: "Create a class", onPress: () => navigation.navigate("ClassForm", {}) }}
				/>
			) : (
				<EmptyState
					icon="school"
					title="You are not in a class yet"
					message="Ask your school to add you to one."
					action={{ label: "Check again", icon: "refresh", onPress: () => invalidate("/me") }}
				/>
			)}
		</ScrollContent>
	)
}
