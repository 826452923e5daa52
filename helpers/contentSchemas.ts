import { array, boolean, date, mixed, number, object, string, type InferType } from "yup"
import type { Media, Schemas } from "../types/records"
import type { ProofType } from "./proof"
import { formatNumber } from "./text"
import { createTextSchema, MAX_LENGTHS } from "./validation"

export type ValueIcon = Schemas["ValueSummary"]["icon"]
export type ValueAccent = Schemas["ValueSummary"]["accentColor"]
export type LibrarySection = Schemas["MediaItemRecord"]["section"]

/** Lengths are in code points. The server enforces the same values. */
export const CONTENT_LIMITS = {
	valueDescriptionLength: 1000,
	instructionsLength: 5000,
	objectivesLength: 2000,
	stepsLength: 10_000,
	mediaDescriptionLength: 2000,
	lessonVideoCount: 10,
	lessonCopyCount: 500,
	copyClassCount: 100,
}

function createIntegerSchema(max: number) {
	const message = `Enter a whole number from 1 to ${formatNumber(max)}`
	return number()
		.typeError(message)
		.required(message)
		.integer(message)
		.min(1, message)
		.max(max, message)
}

const nameSchema = createTextSchema(MAX_LENGTHS.name).required("Enter a name")
const titleSchema = createTextSchema(MAX_LENGTHS.name).required("Enter a title")
const requiredValueIdSchema = string().required("Choose a value")
const optionalValueIdSchema = string().nullable().defined()
const startSchema = date().required("Choose a date")
const classIdsSchema = array(string().required())
	.required()
	.min(1, "Choose at least one class")
	.max(CONTENT_LIMITS.copyClassCount, "Choose at most ${max} classes at a time")

/** As a field, an unfinished upload blocks saving and counts as an edit for the discard guard. */
const hasPendingUploadSchema = boolean()
	.required()
	.oneOf([false], "Finish or cancel this upload first")

export const valueSchema = object({
	name: nameSchema,
	description: createTextSchema(CONTENT_LIMITS.valueDescriptionLength),
	icon: string<ValueIcon>().required(),
	accentColor: string<ValueAccent>().required(),
})

export const missionSchema = object({
	valueId: requiredValueIdSchema,
	title: titleSchema,
	instructions: createTextSchema(CONTENT_LIMITS.instructionsLength).required(
		"Tell students what to do",
	),
	points: createIntegerSchema(100),
	proofTypes: array(string<ProofType>().required())
		.required()
		.min(1, "Choose at least one kind of proof"),
})

export const patchSchema = object({
	valueId: requiredValueIdSchema,
	name: nameSchema,
	ruleMissionsApproved: createIntegerSchema(1000),
	/** Undefined follows the value's icon. */
	icon: string<ValueIcon>().optional(),
	imageKey: string().nullable().defined(),
	hasPendingUpload: hasPendingUploadSchema,
})

export const orderSchema = object({ ids: array(string().required()).required() })

export const lessonSchema = object({
	classId: string().required("Choose a class"),
	title: titleSchema,
	startsAt: startSchema,
	durationMin: createIntegerSchema(24 * 60),
	valueId: optionalValueIdSchema,
	objectives: createTextSchema(CONTENT_LIMITS.objectivesLength),
	steps: createTextSchema(CONTENT_LIMITS.stepsLength),
	videos: array(mixed<Media>().required()).required(),
	hasPendingUpload: hasPendingUploadSchema,
})

export const lessonCopySchema = object({
	classIds: classIdsSchema,
	startsAt: startSchema,
	weekCount: createIntegerSchema(52).test(
		"copyCount",
		`Make at most ${CONTENT_LIMITS.lessonCopyCount} copies at a time`,
		(weekCount, { parent }) =>
			!(weekCount * parent.classIds.length > CONTENT_LIMITS.lessonCopyCount),
	),
})

export const scheduleCopySchema = object({ classIds: classIdsSchema })

export const mediaItemSchema = object({
	video: mixed<Media>().nullable().defined().notOneOf([null], "A video is required"),
	title: titleSchema,
	description: createTextSchema(CONTENT_LIMITS.mediaDescriptionLength),
	section: string<LibrarySection>().required(),
	valueId: optionalValueIdSchema,
	isPublished: boolean().required(),
	hasPendingUpload: hasPendingUploadSchema,
})

export type LessonValues = InferType<typeof lessonSchema>
