import { Component, type ReactNode } from "react"
import { View } from "react-native"
import { createThemedStyles } from "../../hooks/useTheme"
import { clearReadCaches } from "../../services/storage/readCache"
import type { KeyValueStorage } from "../../services/types"
import { EmptyState } from "../ui/EmptyState"

interface ErrorBoundaryProps {
	storage: KeyValueStorage
	children: ReactNode
}

function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
	return (
		<View style={useStyles().screen}>
			<EmptyState
				icon="bandage"
				accent="amber"
				title="Something went wrong"
				message="Your work is still saved on this phone."
				action={{ label: "Start again", icon: "refresh", onPress: onRestart }}
			/>
		</View>
	)
}

/** Shows the recovery screen instead of a blank one when rendering throws. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
	state = { hasError: false }

	static getDerivedStateFromError() {
		return { hasError: true }
	}

	// A saved response that caused the error would cause it again before any refetch.
	restartApp = async () => {
		await clearReadCaches(this.props.storage).catch(() => undefined)
		this.setState({ hasError: false })
	}

	render() {
		if (!this.state.hasError) return this.props.children
		return <RecoveryScreen onRestart={this.restartApp} />
	}
}

const useStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
}))
