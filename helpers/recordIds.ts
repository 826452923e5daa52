// The `v5` of react-native-uuid hashes incorrectly, and the `v4` of uuid needs Web Crypto, which
// Hermes lacks. Each library is therefore used for the one version that works.
import { v5 as createNameBasedUuid } from "uuid"

/** The id that the server gives to the record that a write with `idempotencyKey` creates. */
export function deriveRecordId(userId: string, idempotencyKey: string): string {
	return createNameBasedUuid(idempotencyKey, userId)
}
