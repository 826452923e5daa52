import { useMuralSync } from "../hooks/useMuralCache"
import { ClassPickerScreen } from "../screens/classes/ClassPickerScreen"
import { MediaViewerScreen } from "../screens/media/MediaViewerScreen"
import { InboxScreen } from "../screens/notifications/InboxScreen"
import { EditProfileScreen } from "../screens/profile/EditProfileScreen"
import { ComposeScreen } from "../screens/mural/ComposeScreen"
import { PostDetailScreen } from "../screens/mural/PostDetailScreen"
import { AuditLogScreen } from "../screens/safety/AuditLogScreen"
import { ReportsScreen } from "../screens/safety/ReportsScreen"
import { ChangePasswordScreen } from "../screens/settings/ChangePasswordScreen"
import { SettingsScreen } from "../screens/settings/SettingsScreen"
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
			<Stack.Screen name="Compose" component={ComposeScreen} />
			<Stack.Screen name="PostDetail" component={PostDetailScreen} />
			{PEOPLE_ADMIN_SCREENS}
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
				options={{ animation: "fade" }}
			/>
		</Stack.Navigator>
	)
}
