import type { components } from "./api"

/** The server's schemas by name, for example `Schemas["Post"]`. */
export type Schemas = components["schemas"]

export type Profile = Schemas["Profile"]
export type Person = Schemas["Person"]
export type Role = Person["role"]
export type Media = Schemas["Media"]
export type MediaType = Media["mediaType"]

/** A photo or video in the user's file store. The store resolves `fileName` to a URI. */
export interface LocalMedia extends Omit<Media, "mediaKey"> {
	fileName: string
	mimeType: string
}

/** What a list of choices shows of a class. */
export type ClassOption = Pick<Schemas["ClassSummary"], "id" | "name" | "term" | "archived">
