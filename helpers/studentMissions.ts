import dayjs from "dayjs"
import type { Schemas } from "../types/records"
import { formatDate, formatDueDate } from "./dates"

export type StudentMission = Schemas["StudentMission"]
export type MissionStatus = StudentMission["status"]
export type Attempt = Schemas["Attempt"]

/** Computed on the phone, because the server's `isOverdue` goes stale in the cache. */
export function isMissionOverdue(status: MissionStatus, dueAt: string | null): boolean {
	return status === "available" && dueAt !== null && dayjs().isAfter(dueAt)
}

/** "Overdue · Jan 8", or else the due date. */
export function formatDueStatus(status: MissionStatus, dueAt: string | null): string {
	return isMissionOverdue(status, dueAt) ? `Overdue · ${formatDate(dueAt)}` : formatDueDate(dueAt)
}

export function hasAttempt({ attempts }: StudentMission, submissionId: string): boolean {
	return attempts.some(({ id }) => id === submissionId)
}

/** Returns `mission` unchanged unless `attempt` is a new pending attempt at it. */
export function addPendingAttempt(mission: StudentMission, attempt: Attempt): StudentMission {
	const isNew = attempt.missionId === mission.missionId && !hasAttempt(mission, attempt.id)
	if (!isNew || attempt.status !== "submitted") return mission
	return { ...mission, status: "in_review", attempts: [...mission.attempts, attempt] }
}

/** Returns `mission` unchanged unless `submissionId` is its pending attempt. */
export function removePendingAttempt(
	mission: StudentMission,
	submissionId: string,
): StudentMission {
	if (mission.status !== "in_review" || mission.attempts.at(-1)?.id !== submissionId) return mission
	return { ...mission, status: "available", attempts: mission.attempts.slice(0, -1) }
}
