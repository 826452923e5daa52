import { ClassPickerScreen } from "../screens/classes/ClassPickerScreen"
import { RoleTabs } from "./RoleTabs"
import { Stack, STACK_OPTIONS } from "./stack"

export function SignedInStack() {
	return (
		<Stack.Navigator screenOptions={STACK_OPTIONS}>
			<Stack.Screen name="Tabs" component={RoleTabs} />
			<Stack.Screen name="ClassPicker" component={ClassPickerScreen} />
		</Stack.Navigator>
	)
}
