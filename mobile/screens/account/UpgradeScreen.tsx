import { getPlanLimits, PLAN_LIMITS } from "@chalkpost/protocol"
import { useState, type ReactNode } from "react"
import useSWR from "swr"
import { PlanComparison } from "../../components/account/PlanComparison"
import { Button } from "../../components/ui/Button"
import { EmptyState, Headline } from "../../components/ui/EmptyState"
import { Header } from "../../components/ui/Header"
import { IconCircle } from "../../components/ui/Icon"
import { Notice } from "../../components/ui/Notice"
import { Screen, ScrollContent } from "../../components/ui/Screen"
import { Spinner } from "../../components/ui/Spinner"
import { getFailure, type Failure } from "../../helpers/clientError"
import { getFailureText } from "../../helpers/failureText"
import { useSession, useUser } from "../../hooks/useSession"
import { useSubmission } from "../../hooks/useSubmission"
import type { PurchaseOutcome } from "../../services/adapters"
import type { SignedInScreenProps } from "../../types/navigation"

type BillingOperation = "buy" | "restore"

const TEXT_BY_UPGRADE_REASON = {
	group_limit: `Standard includes ${PLAN_LIMITS.standard.maxOwnedGroups} groups. Upgrade to create another.`,
	pro_required: "Timed mutes and co-admins come with Pro.",
}

const TEXT_BY_OUTCOME: Record<PurchaseOutcome, string | null> = {
	purchased: null,
	cancelled: "Purchase cancelled. Your plan hasn’t changed.",
	unavailable: getFailureText({ reason: "billing_unavailable", details: {} }),
}

function getBillingFailureText(failure: Failure): string {
	if (failure.reason === "forbidden") return "This purchase belongs to another Chalkpost account."
	return `${getFailureText(failure)} Your plan hasn’t changed. If you were charged, tap Restore.`
}

export function UpgradeScreen({ route, navigation }: SignedInScreenProps<"Upgrade">): ReactNode {
	const { billing, account } = useSession()
	const isPro = getPlanLimits(useUser(), new Date()).plan === "pro"
	const plans = useSWR("plans", () => billing.getPlans())
	const submission = useSubmission()
	const [outcomeText, setOutcomeText] = useState<string | null>(null)
	const [lastOperation, setLastOperation] = useState<BillingOperation>()
	const noticeText = submission.failure ? getBillingFailureText(submission.failure) : outcomeText

	/** Resolves to the text of an outcome that leaves the plan unchanged, or else to null. */
	async function callBilling(operation: BillingOperation): Promise<string | null> {
		if (operation === "buy") return TEXT_BY_OUTCOME[await billing.buy("pro")]
		return (await billing.restore()) === "pro" ? null : "We found no Pro plan to restore."
	}

	function changePlan(operation: BillingOperation): void {
		submission.submit(async () => {
			setLastOperation(operation)
			setOutcomeText(null)
			const text = await callBilling(operation)
			if (text) setOutcomeText(text)
			else await account.refreshUser()
		})
	}

	const header = <Header title="Upgrade" />
	if (isPro) {
		return (
			<Screen
				header={header}
				footer={<Button label="Continue" onPress={() => navigation.goBack()} />}
			>
				<EmptyState
					icon="checkmark-circle"
					title="You’re on Pro"
					message="Unlimited groups, larger files, co-admins and timed mutes are ready to use."
				/>
			</Screen>
		)
	}
	return (
		<Screen
			header={header}
			footer={
				<>
					{noticeText ? <Notice text={noticeText} /> : null}
					<Button
						label="Buy Pro"
						disabled={submission.isPending}
						isPending={submission.isPending && lastOperation === "buy"}
						onPress={() => changePlan("buy")}
					/>
					<Button
						variant="text"
						label="Restore"
						disabled={submission.isPending}
						isPending={submission.isPending && lastOperation === "restore"}
						onPress={() => changePlan("restore")}
					/>
				</>
			}
		>
			<ScrollContent centered>
				<Headline
					graphic={<IconCircle name="star" size={56} />}
					title="Chalkpost Pro"
					message={
						route.params
							? TEXT_BY_UPGRADE_REASON[route.params.reason]
							: "More room for your classes. Students never pay."
					}
				/>
				{plans.data && <PlanComparison plans={plans.data} />}
				{!plans.data && plans.isValidating && <Spinner />}
				{!plans.data && !plans.isValidating && (
					<Notice
						text={getFailureText(getFailure(plans.error))}
						onRetry={() => void plans.mutate()}
					/>
				)}
			</ScrollContent>
		</Screen>
	)
}
