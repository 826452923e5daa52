import { useNavigation } from "@react-navigation/native"
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form"
import { useApiQuery } from "../../hooks/useApiQuery"
import { Button } from "../ui/Button"
import { IconTile } from "../ui/IconTile"
import { SelectField } from "../ui/SelectField"
import { Column } from "../ui/Stack"

const NO_VALUE_OPTION = {
	value: null,
	label: "No value",
	leading: <IconTile icon="remove-circle" accent="neutral" />,
}

interface ValueFieldProps<Values extends FieldValues> {
	control: Control<Values>
	name: FieldPath<Values>
	/** Offers "No value", which is null. */
	isOptional?: boolean
}

/** Picks one of the school's values. */
export function ValueField<Values extends FieldValues>({
	control,
	name,
	isOptional,
}: ValueFieldProps<Values>) {
	const navigation = useNavigation()
	const { field, fieldState } = useController({ control, name })
	const { data, error, refresh } = useApiQuery("/values", {})
	const options = (data?.items ?? []).map(({ id, name, icon, accentColor }) => ({
		value: id,
		label: name,
		leading: <IconTile icon={icon} accent={accentColor} />,
	}))
	return (
		<Column gap="xs">
			<SelectField<string | null>
				label="Value"
				options={isOptional ? [NO_VALUE_OPTION, ...options] : options}
				value={field.value}
				onChange={field.onChange}
				error={fieldState.error?.message}
				disabled={options.length === 0}
			/>
			{!data && !!error && (
				<Button
					label="Load values again"
					icon="refresh"
					variant="tonal"
					isCompact
					onPress={refresh}
				/>
			)}
			{data?.items.length === 0 && !isOptional && (
				<Button
					label="Add a value first"
					icon="add"
					variant="tonal"
					isCompact
					onPress={() => navigation.navigate("ValueForm", {})}
				/>
			)}
		</Column>
	)
}
