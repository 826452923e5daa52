import { NavigationContainer } from "@react-navigation/native"
import { useMemo, type ReactNode } from "react"
import { Portal } from "react-native-paper"
import { SessionProvider } from "../components/session/SessionProvider"
import { ConfirmProvider } from "../components/ui/ConfirmProvider"
import { OverlayBackground } from "../components/ui/Overlay"
import { ToastProvider } from "../components/ui/ToastProvider"
import { createNavigationTheme } from "../helpers/libraryThemes"
import { useAuthSnapshot } from "../hooks/useAppRuntime"
import { useTheme } from "../hooks/useTheme"
import { SignedInStack } from "./SignedInStack"
import { SignedOutStack } from "./SignedOutStack"
import { SignedInInviteLink, SignedOutInviteLink, useInviteLink } from "./inviteLinks"

/** Sheets, dialogs and toasts render in here, so that they can navigate and end with the session. */
function NavigationRoot({ children }: { children: ReactNode }) {
	const theme = useTheme()
	const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme])
	return (
		<NavigationContainer theme={navigationTheme}>
			<ToastProvider>
				<Portal.Host>
					<ConfirmProvider>
						<OverlayBackground>{children}</OverlayBackground>
					</ConfirmProvider>
				</Portal.Host>
			</ToastProvider>
		</NavigationContainer>
	)
}

export function RootNavigator() {
	const { session } = useAuthSnapshot()
	const inviteLink = useInviteLink()
	if (!session) {
		return (
			<NavigationRoot>
				<SignedOutStack />
				<SignedOutInviteLink {...inviteLink} />
			</NavigationRoot>
		)
	}
	return (
		<SessionProvider session={session}>
			<NavigationRoot>
				<SignedInStack />
				<SignedInInviteLink {...inviteLink} />
			</NavigationRoot>
		</SessionProvider>
	)
}
