import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { StudentSync } from "../components/missions/StudentSync"
import { StaffSync } from "../components/session/StaffSync"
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
			{role === "student" ? <StudentSync /> : <StaffSync />}
			<Tabs.Navigator
				initialRouteName={role === "coordinator" ? "Admin" : undefined}
				backBehavior="initialRoute"
				tabBar={(props) => <TabBar {...props} />}
				screenOptions={{ headerShown: false }}
			>
				{getTabNames(role, isTeaching).map((name) => (
					<Tabs.Screen
						key={name}
						name={name}
						component={TAB_SCREENS[name]}
						options={{ tabBarBadge: name === "Teaching" ? pendingCount : undefined }}
					/>
				))}
			</Tabs.Navigator>
		</>
	)
}
