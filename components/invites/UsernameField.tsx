import { useTheme } from "../../hooks/useTheme"
import { TextField } from "../ui/TextField"

/**
 * The sign-in address, which a password manager saves with the password. `editable={false}` would
 * disable the native field, which autofill may skip, so only the fixed `value` keeps it unchanged.
 */
export function UsernameField({ email }: { email: string }) {
	const backgroundColor = useTheme().accents.neutral.container
	return (
		<TextField
			label="Your e-mail"
			value={email}
			// Unlike the field, the hint wraps a long address.
			hint={`Next time, sign in with ${email}`}
			autoComplete="username"
			showSoftInputOnFocus={false}
			caretHidden
			outlineColor={backgroundColor}
			style={{ backgroundColor }}
		/>
	)
}
