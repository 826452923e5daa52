import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { StudentSync } from "../components/missions/StudentSync"
import { useActiveClass } from "../hooks/useActiveClass"
import { useProfile } from "../hooks/useProfile"
import { useReviewQueue } from "../hooks/useReviewQueue"
import type { TabParams } from "../types/navigation"
import type { Role } from "../types/records"
import { TabBar } from "./TabBar"
import { TAB_SCREENS } from "./tabScreens"

const Tabs = createBottomTabNavigator<TabParams>()

function getTabNames(role: Role, isTeaching: boolean): (keyof TabParams)[] {
	if (role === "student") return ["Mural", "Missions", "Journey", "Media", "Profile"]
	if (role === "teacher") return ["Mural", "Lessons", "Teaching", "Roster", "Profile"]
	return isTeaching
		? ["Mural", "Lessons", "Teaching", "Admin", "Profile"]
		: ["Mural", "Lessons", "Admin", "Profile"]
}

export function RoleTabs() {
	const { role } = useProfile()
	const isTeaching = useActiveClass()?.isTeaching ?? false
	// This read also keeps the review queue cached for offline use.
	const { pendingCount } = useReviewQueue()
	return (
		<>
			{role === "student" && <StudentSync />}
			<Tabs.Navigator
				initialRouteName={role === "coordinator" && TAB_SCREENS.Admin ? "Admin" : undefined}
				tabBar={(props) => <TabBar {...props} />}
				screenOptions={{ headerShown: false }}
			>
				{getTabNames(role, isTeaching).map((name) => {
					const component = TAB_SCREENS[name]
					return (
						component && (
							<Tabs.Screen
								key={name}
								name={name}
								component={component}
								options={{ tabBarBadge: name === "Teaching" ? pendingCount : undefined }}
							/>
						)
					)
				})}
			</Tabs.Navigator>
		</>
	)
}
