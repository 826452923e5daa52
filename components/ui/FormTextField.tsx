import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form"
import { TextField, type TextFieldProps } from "./TextField"

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
	TextFieldProps,
	"value" | "error"
> {
	control: Control<Values, unknown, Output>
	name: FieldPath<Values>
}

export function FormTextField<Values extends FieldValues, Output>({
	control,
	name,
	...props
}: FormTextFieldProps<Values, Output>) {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({ control, name })
	return (
		<TextField
			ref={ref}
			value={String(value ?? "")}
			onChangeText={onChange}
			onBlur={onBlur}
			error={fieldState.error?.message}
			{...props}
		/>
	)
}
