import { useState } from "react"
import { InviteAccountForm } from "../../components/invites/InviteAccountForm"
import { InviteCodeForm, type VerifiedInvite } from "../../components/invites/InviteCodeForm"
import type { ScreenProps } from "../../types/navigation"

function InviteSteps({ linkCode }: { linkCode: string | undefined }) {
	const [invite, setInvite] = useState<VerifiedInvite>()
	return invite ? (
		<InviteAccountForm invite={invite} />
	) : (
		<InviteCodeForm linkCode={linkCode} onVerified={setInvite} />
	)
}

export function AcceptInviteScreen({ route: { params } }: ScreenProps<"AcceptInvite">) {
	return <InviteSteps key={params.code} linkCode={params.code} />
}
