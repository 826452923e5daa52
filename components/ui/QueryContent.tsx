import type { ReactNode } from "react"
import { ScrollView, StyleSheet } from "react-native"
import type { Query } from "../../hooks/useApiQuery"
import { useIsOnline } from "../../hooks/useSession"
import { getErrorMessage, isRefusal } from "../../services/api/errors"
import { EmptyState, type EmptyStateProps } from "./EmptyState"
import { Skeleton, type SkeletonShape } from "./Skeleton"

interface QueryContentProps<Data> {
	query: Query<Data>
	skeleton: SkeletonShape
	children: (data: Data) => ReactNode
}

function describeFailure(error: unknown, isOnline: boolean): EmptyStateProps {
	if (isRefusal(error)) return { icon: "lock-closed", accent: "neutral", title: error.message }
	if (isOnline) {
		const message = getErrorMessage(error)
		return { icon: "rainy", accent: "amber", title: "This didn’t load", message }
	}
	return {
		icon: "cloud-offline",
		accent: "neutral",
		title: "Not saved on this phone yet",
		message: "Connect to the internet to see this.",
	}
}

/** Renders the data when there is any, or else the loading, offline or error state. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>) {
	const isOnline = useIsOnline()
	if (query.data !== undefined) return children(query.data)
	if (isOnline && !query.error) return <Skeleton shape={skeleton} />
	return (
		<ScrollView contentContainerStyle={styles.content}>
			<EmptyState
				{...describeFailure(query.error, isOnline)}
				isFailure
				action={{ label: "Retry", icon: "refresh", onPress: query.refresh }}
			/>
		</ScrollView>
	)
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })
