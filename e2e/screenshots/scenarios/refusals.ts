import type { Page } from "@playwright/test"

interface Refusal {
	status: number
	code: string
	message: string
}

/** Answers the requests that match `urlGlob` with an error in the API's format. */
export async function refuseRequests(
	page: Page,
	urlGlob: string,
	{ status, ...json }: Refusal,
): Promise<void> {
	await page.route(urlGlob, (route) =>
		route.fulfill({ status, json, headers: { "Access-Control-Allow-Origin": "*" } }),
	)
}
