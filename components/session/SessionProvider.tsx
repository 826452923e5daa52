import { useMemo, type ReactNode } from "react"
import { Provider as ReduxProvider } from "react-redux"
import { SWRConfig } from "swr"
import { SWR_DEFAULTS } from "../../hooks/useApiQuery"
import { SessionContext } from "../../hooks/useSession"
import type { UserSession } from "../../store/userSession"
import { ProfileProvider } from "./ProfileProvider"

interface SessionProviderProps {
	session: UserSession
	children: ReactNode
}

export function SessionProvider({ session, children }: SessionProviderProps) {
	const swrConfig = useMemo(
		() => ({ ...SWR_DEFAULTS, provider: () => session.cache.provider }),
		[session],
	)
	return (
		<SessionContext value={session}>
			<ReduxProvider store={session.store}>
				<SWRConfig value={swrConfig}>
					<ProfileProvider>{children}</ProfileProvider>
				</SWRConfig>
			</ReduxProvider>
		</SessionContext>
	)
}
