import { useMuralSync } from "../hooks/useMuralSync"
import { ClassPickerScreen } from "../screens/classes/ClassPickerScreen"
import { ClassSearchScreen } from "../screens/classes/ClassSearchScreen"
import { CelebrationScreen } from "../screens/journey/CelebrationScreen"
import { LessonPlanScreen } from "../screens/lessons/LessonPlanScreen"
import { MediaItemScreen } from "../screens/library/MediaItemScreen"
import { MediaViewerScreen } from "../screens/media/MediaViewerScreen"
import { MissionDetailScreen } from "../screens/missions/MissionDetailScreen"
import { ComposeScreen } from "../screens/mural/ComposeScreen"
import { PostDetailScreen } from "../screens/mural/PostDetailScreen"
import { InboxScreen } from "../screens/notifications/InboxScreen"
import { EditProfileScreen } from "../screens/profile/EditProfileScreen"
import { ReviewScreen } from "../screens/review/ReviewScreen"
import { StudentProfileScreen } from "../screens/roster/StudentProfileScreen"
import { AuditLogScreen } from "../screens/safety/AuditLogScreen"
import { ReportsScreen } from "../screens/safety/ReportsScreen"
import { ChangePasswordScreen } from "../screens/settings/ChangePasswordScreen"
import { SettingsScreen } from "../screens/settings/SettingsScreen"
import { ReleaseDetailScreen } from "../screens/teaching/ReleaseDetailScreen"
import { SendMissionScreen } from "../screens/teaching/SendMissionScreen"
import { UploadsScreen } from "../screens/uploads/UploadsScreen"
import { RoleTabs } from "./RoleTabs"
import { SignedInLayout } from "./SignedInLayout"
import { ADMIN_SCREENS } from "./adminScreens"
import { Stack, STACK_OPTIONS } from "./stack"

export function SignedInStack() {
	useMuralSync()
	return (
		<Stack.Navigator
			screenOptions={STACK_OPTIONS}
			layout={(props) => <SignedInLayout {...props} />}
		>
			<Stack.Screen name="Tabs" component={RoleTabs} />
			<Stack.Screen name="ClassPicker" component={ClassPickerScreen} />
			<Stack.Screen name="ClassSearch" component={ClassSearchScreen} />
			<Stack.Screen name="Compose" component={ComposeScreen} />
			<Stack.Screen name="PostDetail" component={PostDetailScreen} />
			<Stack.Screen name="MissionDetail" component={MissionDetailScreen} />
			<Stack.Screen
				name="Celebration"
				component={CelebrationScreen}
				options={{ animation: "fade" }}
			/>
			<Stack.Screen name="SendMission" component={SendMissionScreen} />
			<Stack.Screen name="ReleaseDetail" component={ReleaseDetailScreen} />
			<Stack.Screen name="Review" component={ReviewScreen} />
			<Stack.Screen name="StudentProfile" component={StudentProfileScreen} />
			<Stack.Screen name="Settings" component={SettingsScreen} />
			<Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
			<Stack.Screen name="Uploads" component={UploadsScreen} />
			<Stack.Screen name="Reports" component={ReportsScreen} />
			<Stack.Screen name="AuditLog" component={AuditLogScreen} />
			<Stack.Screen name="EditProfile" component={EditProfileScreen} />
			<Stack.Screen name="Inbox" component={InboxScreen} />
			<Stack.Screen
				name="MediaViewer"
				component={MediaViewerScreen}
				// On iOS 26 a swipe anywhere goes back by default, which would take over panning a photo.
				options={{ animation: "fade", fullScreenGestureEnabled: false }}
			/>
			<Stack.Screen name="LessonPlan" component={LessonPlanScreen} />
			<Stack.Screen name="MediaItem" component={MediaItemScreen} />
			{ADMIN_SCREENS}
		</Stack.Navigator>
	)
}
