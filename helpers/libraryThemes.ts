import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native"
// Importing MD3LightTheme or MD3DarkTheme would bundle all of Paper: its Babel plugin skips them.
import { configureFonts, DefaultTheme as PaperTheme, type MD3Theme } from "react-native-paper"
import { fonts, type Theme } from "./theme"

/** Sets the colours that Paper's outlined text input reads. */
export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
	return {
		...PaperTheme,
		dark: isDark,
		fonts: configureFonts({
			config: { fontFamily: fonts.regular, fontWeight: "400", letterSpacing: 0 },
		}),
		colors: {
			...PaperTheme.colors,
			primary: colors.primary,
			background: colors.surface,
			onSurface: colors.text,
			onSurfaceVariant: colors.textMuted,
			outline: colors.inputOutline,
			error: colors.error,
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
