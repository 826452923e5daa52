import { useState, type ReactElement } from "react"
import { RefreshControl, type RefreshControlProps } from "react-native"
import { useTheme } from "./useTheme"

/** Spins only for a pull, never for a background refetch. */
export function useRefreshControl(
	refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
	const { colors } = useTheme()
	const [isRefreshing, setIsRefreshing] = useState(false)

	function handleRefresh(): void {
		setIsRefreshing(true)
		void refresh().finally(() => setIsRefreshing(false))
	}

	return (
		<RefreshControl
			refreshing={isRefreshing}
			onRefresh={handleRefresh}
			tintColor={colors.primary}
			colors={[colors.primary]}
			progressBackgroundColor={colors.surface}
		/>
	)
}
