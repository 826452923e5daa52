import {
	Pressable,
	StyleSheet,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native"
import { sizes } from "../../helpers/theme"

export interface TouchableProps extends Omit<PressableProps, "style"> {
	style?: StyleProp<ViewStyle>
}

/** The base of every control: a button role, a 44-point target and pressed feedback. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
	return (
		<Pressable
			role="button"
			disabled={disabled}
			style={({ pressed }) => [
				styles.target,
				style,
				pressed && styles.pressed,
				disabled && !props["aria-busy"] && styles.disabled,
			]}
			{...props}
		/>
	)
}

const styles = StyleSheet.create({
	target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
	pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
	disabled: { opacity: 0.5 },
})
