import { Component, type ReactNode } from "react"
import { View } from "react-native"
import { createThemedStyles } from "../../hooks/useTheme"
import { EmptyState } from "../ui/EmptyState"

export function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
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
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
	state = { hasError: false }

	static getDerivedStateFromError() {
		return { hasError: true }
	}

	render() {
		if (!this.state.hasError) return this.props.children
		return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
	}
}

const useStyles = createThemedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
}))
