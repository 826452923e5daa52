import type { NavigationState } from "@react-navigation/native"
import type { ReactNode } from "react"
import { NotificationBanner } from "../components/notifications/NotificationBanner"
import { useCaptureRecovery } from "../hooks/useCaptureRecovery"

interface SignedInLayoutProps {
	state: NavigationState
	children: ReactNode
}

/** What runs alongside every screen of a signed-in user. */
export function SignedInLayout({ state, children }: SignedInLayoutProps) {
	useCaptureRecovery()
	return (
		<>
			{children}
			<NotificationBanner currentRoute={state.routes[state.index]} />
		</>
	)
}
