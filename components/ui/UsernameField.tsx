import { useTheme } from "../../hooks/useTheme"
import { TextField } from "./TextField"

/**
 * The sign-in address, which a password manager saves with the password. `editable={false}` would
 * disable the native field, which autofill may skip, so only the fixed `value` keeps it unchanged.
 */
export function UsernameField({ email, hint }: { email: string; hint?: string }) {
	const backgroundColor = useTheme().accents.neutral.container
	return (
		<TextField
			label="Your e-mail"
			value={email}
			hint={hint}
			autoComplete="username"
			showSoftInputOnFocus={false}
			caretHidden
			outlineColor={backgroundColor}
			style={{ backgroundColor }}
		/>
	)
}
