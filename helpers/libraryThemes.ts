import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native"
// Importing MD3LightTheme or MD3DarkTheme would bundle all of Paper: its Babel plugin skips them.
import { configureFonts, DefaultTheme as PaperTheme, type MD3Theme } from "react-native-paper"
import { fonts, type Theme } from "./theme"

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
	const { surface } = colors
	return {
		...PaperTheme,
		dark: isDark,
		fonts: configureFonts({
			config: { fontFamily: fonts.regular, fontWeight: "400", letterSpacing: 0 },
		}),
		colors: {
			...PaperTheme.colors,
			primary: colors.primary,
			onPrimary: colors.onPrimary,
			primaryContainer: colors.primaryContainer,
			onPrimaryContainer: colors.onPrimaryContainer,
			secondaryContainer: colors.primaryContainer,
			onSecondaryContainer: colors.onPrimaryContainer,
			tertiaryContainer: colors.primaryContainer,
			onTertiaryContainer: colors.onPrimaryContainer,
			background: surface,
			surface,
			surfaceVariant: colors.background,
			onSurface: colors.text,
			onSurfaceVariant: colors.textMuted,
			surfaceDisabled: colors.border,
			onSurfaceDisabled: colors.inputOutline,
			onBackground: colors.text,
			outline: colors.inputOutline,
			outlineVariant: colors.border,
			error: colors.error,
			backdrop: colors.backdrop,
			elevation: {
				level0: "transparent",
				level1: surface,
				level2: surface,
				level3: surface,
				level4: surface,
				level5: surface,
			},
		},
	}
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
	return {
		...DefaultTheme,
		dark: isDark,
		colors: {
			primary: colors.primary,
			background: colors.background,
			card: colors.surface,
			text: colors.text,
			border: colors.border,
			notification: colors.primary,
		},
	}
}
