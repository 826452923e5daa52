import { useMuralSync } from "../hooks/useMuralCache"
import { MissionFormScreen } from "../screens/admin/journey/MissionFormScreen"
import { MissionListScreen } from "../screens/admin/journey/MissionListScreen"
import { MissionOrderScreen } from "../screens/admin/journey/MissionOrderScreen"
import { PatchFormScreen } from "../screens/admin/journey/PatchFormScreen"
import { PatchListScreen } from "../screens/admin/journey/PatchListScreen"
import { ValueFormScreen } from "../screens/admin/journey/ValueFormScreen"
import { ValueListScreen } from "../screens/admin/journey/ValueListScreen"
import { ValueOrderScreen } from "../screens/admin/journey/ValueOrderScreen"
import { LessonCopyScreen } from "../screens/admin/lessons/LessonCopyScreen"
import { LessonFormScreen } from "../screens/admin/lessons/LessonFormScreen"
import { LessonListScreen } from "../screens/admin/lessons/LessonListScreen"
import { ScheduleCopyScreen } from "../screens/admin/lessons/ScheduleCopyScreen"
import { MediaItemFormScreen } from "../screens/admin/library/MediaItemFormScreen"
import { MediaItemListScreen } from "../screens/admin/library/MediaItemListScreen"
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
import { PEOPLE_ADMIN_SCREENS } from "./peopleAdminScreens"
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
			{PEOPLE_ADMIN_SCREENS}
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
			<Stack.Screen name="ValueList" component={ValueListScreen} />
			<Stack.Screen name="ValueForm" component={ValueFormScreen} />
			<Stack.Screen name="ValueOrder" component={ValueOrderScreen} />
			<Stack.Screen name="MissionList" component={MissionListScreen} />
			<Stack.Screen name="MissionForm" component={MissionFormScreen} />
			<Stack.Screen name="MissionOrder" component={MissionOrderScreen} />
			<Stack.Screen name="PatchList" component={PatchListScreen} />
			<Stack.Screen name="PatchForm" component={PatchFormScreen} />
			<Stack.Screen name="LessonList" component={LessonListScreen} />
			<Stack.Screen name="LessonForm" component={LessonFormScreen} />
			<Stack.Screen name="LessonCopy" component={LessonCopyScreen} />
			<Stack.Screen name="ScheduleCopy" component={ScheduleCopyScreen} />
			<Stack.Screen name="MediaItemList" component={MediaItemListScreen} />
			<Stack.Screen name="MediaItemForm" component={MediaItemFormScreen} />
		</Stack.Navigator>
	)
}
