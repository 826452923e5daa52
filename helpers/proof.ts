import type { MediaType, Schemas } from "../types/records"
import { capitalizeFirstLetter } from "./text"

export type ProofType = Schemas["StudentMission"]["proofTypes"][number]

export const MAX_ATTEMPT_COUNT = 3
export const MAX_PROOF_DURATION_SEC = 180

const MESSAGE_ORDER: ProofType[] = ["photo", "video", "text"]

/** "photo", "photo or video" or "photo, video or text". */
function joinProofTypes(proofTypes: ProofType[]): string {
	return MESSAGE_ORDER.filter((type) => proofTypes.includes(type))
		.join(", ")
		.replace(/, (\w+)$/, " or $1")
}

/** "Photo or video" */
export function formatProofTypes(proofTypes: ProofType[]): string {
	return capitalizeFirstLetter(joinProofTypes(proofTypes))
}

/** The same message as the server's `proof_required` error. */
export function describeRequiredProof(proofTypes: ProofType[]): string {
	const names = joinProofTypes(proofTypes)
	return names === "text" ? "Text is required" : `A ${names} is required`
}

/** Any one of `proofTypes` is enough. Whitespace is not text. */
export function hasRequiredProof(
	proofTypes: ProofType[],
	text: string,
	mediaType: MediaType | undefined,
): boolean {
	return proofTypes.some((type) => (type === "text" ? text.trim() !== "" : type === mediaType))
}
