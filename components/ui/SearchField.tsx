import { useState } from "react"
import { TextInput, View } from "react-native"
import { radius, sizes, spacing, typography } from "../../helpers/theme"
import { createThemedStyles, useTheme } from "../../hooks/useTheme"
import { Icon } from "./Icon"
import { IconButton } from "./IconButton"

interface SearchFieldProps {
	label: string
	value: string
	onChange: (search: string) => void
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
	const styles = useStyles()
	const { colors } = useTheme()
	const [isFocused, setIsFocused] = useState(false)
	return (
		<View style={[styles.field, isFocused && styles.focusedField]}>
			<Icon name="search" size={20} color="textMuted" />
			<TextInput
				role="searchbox"
				aria-label={label}
				placeholder={label}
				placeholderTextColor={colors.textMuted}
				value={value}
				onChangeText={onChange}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				maxLength={100}
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="search"
				maxFontSizeMultiplier={1.5}
				style={styles.input}
			/>
			{!!value && (
				<IconButton
					icon="close-circle"
					label="Clear"
					color="textMuted"
					onPress={() => onChange("")}
				/>
			)}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
	field: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.xs,
		paddingLeft: spacing.md,
		paddingRight: spacing.xxs,
		borderRadius: radius.pill,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	focusedField: { borderColor: accents.sky.text, boxShadow: `0 0 0 1px ${accents.sky.text}` },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: sizes.touchTarget,
		fontFamily: typography.body.fontFamily,
		fontSize: typography.body.fontSize,
		color: colors.text,
		outlineStyle: "solid",
		outlineWidth: 0,
	},
}))
