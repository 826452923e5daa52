import { useState, type Ref } from "react"
import { StyleSheet, View, type TextInput as NativeTextInput } from "react-native"
import { TextInput, type TextInputProps } from "react-native-paper"
import { countCharacters, formatNumber } from "../../helpers/text"
import { radius, sizes, spacing } from "../../helpers/theme"
import { useTheme } from "../../hooks/useTheme"
import { FieldLabel } from "./FieldLabel"
import { FieldMessage } from "./FieldMessage"
import { IconButton } from "./IconButton"
import { Row } from "./Stack"
import { Text } from "./Text"

const COUNTER_THRESHOLD = 0.8

export interface TextFieldProps extends Omit<TextInputProps, "error" | "label" | "ref"> {
	label: string
	/** Shows `label` as the placeholder instead, for a field that is alone in a bar or a card. */
	isLabelHidden?: boolean
	value: string
	error?: string
	hint?: string
	/** Shows a counter near the limit. Typing is never cut off: validation reports the excess. */
	characterLimit?: number
	isPassword?: boolean
	ref?: Ref<NativeTextInput>
}

export function TextField({
	label,
	isLabelHidden,
	value,
	error,
	hint,
	characterLimit,
	isPassword,
	multiline,
	contentStyle,
	...props
}: TextFieldProps) {
	const { accents } = useTheme()
	const [isRevealed, setIsRevealed] = useState(false)
	const characterCount = countCharacters(value)
	const hasCounter = !!characterLimit && characterCount >= characterLimit * COUNTER_THRESHOLD
	return (
		<View>
			{!isLabelHidden && <FieldLabel label={label} />}
			<View>
				<TextInput
					mode="outlined"
					dense
					aria-label={label}
					accessibilityHint={error ?? hint}
					placeholder={isLabelHidden ? label : undefined}
					value={value}
					error={!!error}
					multiline={multiline}
					maxFontSizeMultiplier={2}
					// The primary colour is too close to the error colour to mark focus.
					activeOutlineColor={accents.sky.text}
					outlineStyle={styles.outline}
					contentStyle={[
						styles.input,
						multiline && styles.multiline,
						isPassword && styles.password,
						contentStyle,
					]}
					{...(isPassword && {
						secureTextEntry: !isRevealed,
						autoCapitalize: "none",
						autoCorrect: false,
					})}
					{...props}
				/>
				{isPassword && (
					<IconButton
						icon={isRevealed ? "eye-off-outline" : "eye-outline"}
						label={isRevealed ? "Hide characters" : "Show characters"}
						color="textMuted"
						onPress={() => setIsRevealed(!isRevealed)}
						style={styles.revealButton}
					/>
				)}
			</View>
			<Row wrap align="flex-start" justify="space-between" style={styles.footer}>
				<FieldMessage error={error} hint={hint} />
				{hasCounter && (
					<Text
						variant="caption"
						color={characterCount > characterLimit ? "error" : "textMuted"}
						style={styles.counter}
					>
						{formatNumber(characterCount)} / {formatNumber(characterLimit)}
					</Text>
				)}
			</Row>
		</View>
	)
}

const styles = StyleSheet.create({
	outline: { borderRadius: radius.input },
	// Overrides Paper's fixed height, which would clip large text.
	input: {
		height: "auto",
		minHeight: sizes.input,
		paddingTop: spacing.sm,
		paddingBottom: spacing.sm,
	},
	multiline: { minHeight: 96 },
	password: { marginRight: spacing.xl },
	revealButton: { position: "absolute", top: 0, right: spacing.xxs, bottom: 0 },
	footer: { rowGap: 0 },
	counter: { flexShrink: 0, marginLeft: "auto", paddingTop: spacing.xxs },
})
