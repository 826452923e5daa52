import { useEffect, useState } from "react"
import { useReducedMotion } from "react-native-reanimated"

const STEP_COUNT = 20
const STEP_DURATION_MS = 45

/** Counts from 0 to `target` after mounting. With reduced motion it returns `target` at once. */
export function useCountUp(target: number): number {
	const [step, setStep] = useState(useReducedMotion() ? STEP_COUNT : 0)

	useEffect(() => {
		if (step === STEP_COUNT) return
		const timer = setTimeout(() => setStep(step + 1), STEP_DURATION_MS)
		return () => clearTimeout(timer)
	}, [step])

	return Math.round((target * step) / STEP_COUNT)
}
