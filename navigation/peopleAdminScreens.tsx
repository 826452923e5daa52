import { ClassDetailScreen } from "../screens/admin/classes/ClassDetailScreen"
import { ClassFormScreen } from "../screens/admin/classes/ClassFormScreen"
import { ClassListScreen } from "../screens/admin/classes/ClassListScreen"
import { MemberPickerScreen } from "../screens/admin/classes/MemberPickerScreen"
import { InviteDetailScreen } from "../screens/admin/invites/InviteDetailScreen"
import { InviteFormScreen } from "../screens/admin/invites/InviteFormScreen"
import { InviteListScreen } from "../screens/admin/invites/InviteListScreen"
import { RosterImportScreen } from "../screens/admin/invites/RosterImportScreen"
import { RosterPreviewScreen } from "../screens/admin/invites/RosterPreviewScreen"
import { RosterResultScreen } from "../screens/admin/invites/RosterResultScreen"
import { UserDetailScreen } from "../screens/admin/users/UserDetailScreen"
import { UserFormScreen } from "../screens/admin/users/UserFormScreen"
import { UserListScreen } from "../screens/admin/users/UserListScreen"
import { Stack } from "./stack"

export const PEOPLE_ADMIN_SCREENS = (
	<Stack.Group>
		<Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
		<Stack.Screen name="ClassForm" component={ClassFormScreen} />
		<Stack.Screen name="ClassList" component={ClassListScreen} />
		<Stack.Screen name="MemberPicker" component={MemberPickerScreen} />
		<Stack.Screen name="InviteDetail" component={InviteDetailScreen} />
		<Stack.Screen name="InviteForm" component={InviteFormScreen} />
		<Stack.Screen name="InviteList" component={InviteListScreen} />
		<Stack.Screen name="RosterImport" component={RosterImportScreen} />
		<Stack.Screen name="RosterPreview" component={RosterPreviewScreen} />
		<Stack.Screen name="RosterResult" component={RosterResultScreen} />
		<Stack.Screen name="UserDetail" component={UserDetailScreen} />
		<Stack.Screen name="UserForm" component={UserFormScreen} />
		<Stack.Screen name="UserList" component={UserListScreen} />
	</Stack.Group>
)
