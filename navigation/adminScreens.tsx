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
import { UserDetailScreen } from "../screens/admin/users/UserDetailScreen"
import { UserFormScreen } from "../screens/admin/users/UserFormScreen"
import { UserListScreen } from "../screens/admin/users/UserListScreen"
import { Stack } from "./stack"

export const ADMIN_SCREENS = (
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
		<Stack.Screen name="MissionForm" component={MissionFormScreen} />
		<Stack.Screen name="MissionList" component={MissionListScreen} />
		<Stack.Screen name="MissionOrder" component={MissionOrderScreen} />
		<Stack.Screen name="PatchForm" component={PatchFormScreen} />
		<Stack.Screen name="PatchList" component={PatchListScreen} />
		<Stack.Screen name="ValueForm" component={ValueFormScreen} />
		<Stack.Screen name="ValueList" component={ValueListScreen} />
		<Stack.Screen name="ValueOrder" component={ValueOrderScreen} />
		<Stack.Screen name="LessonCopy" component={LessonCopyScreen} />
		<Stack.Screen name="LessonForm" component={LessonFormScreen} />
		<Stack.Screen name="LessonList" component={LessonListScreen} />
		<Stack.Screen name="ScheduleCopy" component={ScheduleCopyScreen} />
		<Stack.Screen name="MediaItemForm" component={MediaItemFormScreen} />
		<Stack.Screen name="MediaItemList" component={MediaItemListScreen} />
		<Stack.Screen name="UserDetail" component={UserDetailScreen} />
		<Stack.Screen name="UserForm" component={UserFormScreen} />
		<Stack.Screen name="UserList" component={UserListScreen} />
	</Stack.Group>
)
