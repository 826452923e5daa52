import { deriveRecordId } from "../../helpers/recordIds"

test("a record id equals the result of Python's uuid5, which the server uses", () => {
	const userId = "0b8f4c1e-6f0a-4d55-9a41-3c2d7e9b5a10"

	expect(deriveRecordId(userId, "key")).toBe("d1563d7c-028d-5cad-a044-152ed5ea78be")
})
