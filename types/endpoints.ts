import type { paths } from "./api"

export type Method = "get" | "post" | "put" | "patch" | "delete"

/** The path templates that answer `M`. */
export type PathFor<M extends Method> = {
	[P in keyof paths]: paths[P] extends Record<M, object> ? P : never
}[keyof paths]

type Operation<M extends Method, P extends PathFor<M>> = paths[P][M]
type JsonContent<T> = { content: { "application/json": T } }

type ParameterOptions<O> = O extends { parameters: infer Parameters }
	? Omit<Parameters, "header" | "cookie">
	: never

type BodyOption<O> = O extends { requestBody: JsonContent<infer Body> }
	? { body: Body }
	: O extends { requestBody: { content: { "multipart/form-data": unknown } } }
		? { body: FormData }
		: O extends { requestBody?: JsonContent<infer Body> }
			? { body?: Body }
			: never

/** `path`, `query` and `body`, each required when the endpoint requires it. */
export type EndpointInput<M extends Method, P extends PathFor<M>> = ParameterOptions<
	Operation<M, P>
> &
	BodyOption<Operation<M, P>>

/** A rest parameter that may be omitted when `Input` has no required property. */
export type InputArguments<Input> = object extends Input ? [input?: Input] : [input: Input]

type SuccessBody<Responses> = Responses[keyof Responses & (200 | 201 | 202 | 204)] extends infer R
	? R extends JsonContent<infer Body>
		? Body
		: void
	: never

export type EndpointOutput<M extends Method, P extends PathFor<M>> =
	Operation<M, P> extends { responses: infer Responses } ? SuccessBody<Responses> : never
