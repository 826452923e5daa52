import { useState } from "react"
import type { Profile } from "../../types/records"
import { PatchSheet } from "../journey/PatchSheet"
import { PatchGrid } from "./PatchGrid"

/** A student's own patches, each of which opens its details. */
export function OwnPatchGrid({ patches, progress }: Pick<Profile, "patches" | "progress">) {
	const [openPatchId, setOpenPatchId] = useState<string>()
	const patch = patches.find(({ id }) => id === openPatchId)
	const value = progress.find(({ valueId }) => valueId === patch?.valueId)
	return (
		<>
			<PatchGrid
				patches={patches}
				progress={progress}
				onPatchPress={({ id }) => setOpenPatchId(id)}
			/>
			{patch && value && (
				<PatchSheet patch={patch} value={value} onClose={() => setOpenPatchId(undefined)} />
			)}
		</>
	)
}
