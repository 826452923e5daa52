import { AcceptInviteScreen } from "../screens/auth/AcceptInviteScreen"
import { ResetPasswordScreen } from "../screens/auth/ResetPasswordScreen"
import { SignInScreen } from "../screens/auth/SignInScreen"
import { Stack, STACK_OPTIONS } from "./stack"

export function SignedOutStack() {
	return (
		<Stack.Navigator screenOptions={STACK_OPTIONS}>
			<Stack.Screen name="SignIn" component={SignInScreen} />
			<Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
			<Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
		</Stack.Navigator>
	)
}
