import { useIsFocused } from "@react-navigation/native"
import { useController } from "react-hook-form"
import { StyleSheet } from "react-native"
import { object, string } from "yup"
import { ClassSelectField } from "../../../components/admin/ClassSelectField"
import { FormCard } from "../../../components/admin/FormCard"
import { RosterExample } from "../../../components/invites/RosterExample"
import { DetailScreen } from "../../../components/layout/DetailScreen"
import { Button } from "../../../components/ui/Button"
import { FormTextField } from "../../../components/ui/FormTextField"
import { IconTile } from "../../../components/ui/IconTile"
import { ListRow } from "../../../components/ui/ListRow"
import { ErrorNotice, Notice } from "../../../components/ui/Notice"
import { ScrollContent } from "../../../components/ui/ScrollContent"
import { SegmentedControl } from "../../../components/ui/SegmentedControl"
import { typography } from "../../../helpers/theme"
import { createTextSchema, MAX_LENGTHS } from "../../../helpers/validation"
import { useWritableClasses } from "../../../hooks/useActiveClass"
import { useServices } from "../../../hooks/useAppRuntime"
import { useDiscardGuard } from "../../../hooks/useDiscardGuard"
import { useServerForm } from "../../../hooks/useServerForm"
import { useSession } from "../../../hooks/useSession"
import { sendRoster } from "../../../services/api/rosterImport"
import type { ScreenProps } from "../../../types/navigation"
import type { RosterUpload } from "../../../types/rosterImport"

// Android's providers give a CSV file any of these types. The server reads the content.
const ROSTER_MIME_TYPES = [
	"text/*",
	"text/csv",
	"text/plain",
	"text/tab-separated-values",
	"application/csv",
	"application/vnd.ms-excel",
	"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
]

const SOURCE_SEGMENTS = [
	{ value: "file", label: "File" },
	{ value: "text", label: "Paste" },
] as const

const importSchema = object({
	sourceType: string<"file" | "text">().defined(),
	text: string()
		.defined()
		.when("sourceType", {
			is: "text",
			then: (text) => text.matches(/\S/, "Paste the rows of your spreadsheet"),
		}),
	classId: string().nullable().defined(),
	term: createTextSchema(MAX_LENGTHS.name),
})

export function RosterImportScreen({ navigation, route }: ScreenProps<"RosterImport">) {
	const { api } = useSession()
	const { documents, files } = useServices()
	const hasClasses = useWritableClasses().length > 0

	async function pickFile(): Promise<RosterUpload["source"] | null> {
		const file = await documents.pickDocument(ROSTER_MIME_TYPES)
		return file && { file }
	}

	const { control, formState, submit, isSubmitting, formError } = useServerForm({
		schema: importSchema,
		defaultValues: {
			sourceType: "file",
			text: "",
			classId: route.params.classId ?? null,
			term: "",
		},
		async onSubmit({ sourceType, text, classId, term }) {
			const source = sourceType === "text" ? { text } : await pickFile()
			if (!source) return
			const upload = { source, classId, term }
			const preview = await sendRoster(api, files, upload, { dryRun: true })
			// After the user has left, the preview would open without this screen under it.
			if (navigation.isFocused()) navigation.navigate("RosterPreview", { upload, preview })
		},
	})
	const sourceType = useController({ control, name: "sourceType" }).field
	const classId = useController({ control, name: "classId" }).field
	const isPasting = sourceType.value === "text"
	// A finished import removes this screen from under the preview, without a question.
	useDiscardGuard(useIsFocused() && !!formState.dirtyFields.text)

	return (
		<DetailScreen
			title="Import a class list"
			footer={
				<>
					<ErrorNotice message={formError} />
					<Button
						label={isPasting ? "Preview" : "Choose a file"}
						icon={isPasting ? "eye" : "folder-open"}
						isLoading={isSubmitting}
						onPress={submit}
					/>
				</>
			}
		>
			<ScrollContent>
				<SegmentedControl
					segments={SOURCE_SEGMENTS}
					value={sourceType.value}
					onChange={sourceType.onChange}
				/>
				{isPasting ? (
					<FormCard>
						<FormTextField
							control={control}
							name="text"
							label="Rows from your spreadsheet"
							hint="One person on each line. Columns: name, e-mail, role, class."
							multiline
							placeholder={"Ana Lima\nBen Cole"}
							autoCapitalize="none"
							autoCorrect={false}
							contentStyle={styles.pastedText}
						/>
					</FormCard>
				) : (
					<RosterExample />
				)}
				<FormCard>
					{hasClasses ? (
						<ClassSelectField
							label="Class for rows without one"
							emptyLabel="No class"
							value={classId.value}
							onChange={classId.onChange}
						/>
					) : (
						<ListRow
							title="No class column?"
							subtitle="Create the class first"
							leading={<IconTile icon="school" accent="sky" />}
							onPress={() => navigation.navigate("ClassForm", {})}
						/>
					)}
					<FormTextField
						control={control}
						name="term"
						label="Term for new classes (optional)"
						autoCapitalize="words"
						returnKeyType="done"
						characterLimit={MAX_LENGTHS.name}
					/>
				</FormCard>
				<Notice icon="eye" message="You will see a preview before anything is saved." />
			</ScrollContent>
		</DetailScreen>
	)
}

const styles = StyleSheet.create({
	pastedText: { minHeight: 160, maxHeight: 220, fontSize: typography.small.fontSize },
})
