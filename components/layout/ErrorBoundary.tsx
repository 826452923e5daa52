import { Component, type ReactNode } from "react"
import { clearReadCaches } from "../../services/storage/readCache"
import type { KeyValueStorage } from "../../services/types"
import { RecoveryScreen } from "./RecoveryScreen"

interface ErrorBoundaryProps {
	storage: KeyValueStorage
	children: ReactNode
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
