import { getScrollTarget } from "../../helpers/journeyRows"

const ROWS = (["header", "node", "header", "node", "node", "node"] as const).map((type) => ({
	type,
}))

test("a node near its value's header scrolls that header to the top", () => {
	expect(getScrollTarget(ROWS, 4)).toEqual({ index: 2, viewPosition: 0 })
})

test("a node further down is centred", () => {
	expect(getScrollTarget(ROWS, 5)).toEqual({ index: 5, viewPosition: 0.5 })
})

test("without a next mission the journey starts at the top", () => {
	expect(getScrollTarget(ROWS, -1)).toEqual({ index: 0, viewPosition: 0 })
})
