import { RecoveryKeyText } from "../components/account/RecoveryKeyText"
import { AppText } from "../components/ui/AppText"
import { Notice } from "../components/ui/Notice"
import { formatCount } from "../helpers/formatting"
import { runAction, showDialog } from "../stores/overlays"
import { useApp } from "./useApp"
import { useSession } from "./useSession"

interface AccountDialogs {
	confirmCodeReplacement: () => void
	confirmSignOut: () => void
	confirmAccountDeletion: () => void
}

export function useAccountDialogs(): AccountDialogs {
	const { client } = useApp()
	const { account, api, outbox, drafts } = useSession()

	async function showSignOutDialog(): Promise<void> {
		if (!account.store.getState().recoveryKey) await account.replaceRecoveryKey()
		const { recoveryKey } = account.store.getState()
		const unsentCount = outbox.store.getState().entries.length + drafts.countNonEmptyDrafts()
		showDialog({
			title: "Save your recovery key first",
			message: "It is the only way to sign in again. Write it down and keep it secret.",
			content: (
				<>
					{recoveryKey ? <RecoveryKeyText recoveryKey={recoveryKey} /> : null}
					{unsentCount > 0 && (
						<Notice text={`${formatCount(unsentCount, "unsent message")} will be deleted.`} />
					)}
				</>
			),
			actions: [
				{
					label: "Sign out",
					isDestructive: true,
					onPress: () => runAction("Couldn’t sign out", () => client.signOut()),
				},
			],
		})
	}

	async function showDeletionDialog(): Promise<void> {
		const { groups } = await api.getDeletionPreview()
		showDialog({
			title: "Delete your account?",
			message:
				"You leave every class and your code stops working for good. Your past messages stay, shown as “Deleted user”. This can’t be undone.",
			content: groups.map(({ id, name, successorDisplayName }) => (
				<AppText key={id} color={successorDisplayName ? "text" : "danger"}>
					<AppText bold>{name}</AppText>
					{successorDisplayName
						? ` will be handed over to ${successorDisplayName}.`
						: " will be deleted for everyone."}
				</AppText>
			)),
			actions: [
				{
					label: "Delete account",
					isDestructive: true,
					onPress: () => runAction("Couldn’t delete your account", () => client.deleteAccount()),
				},
			],
		})
	}

	return {
		confirmSignOut: () =>
			runAction("You need a new recovery key before you sign out", showSignOutDialog),
		confirmAccountDeletion: () => runAction("Couldn’t delete your account", showDeletionDialog),
		confirmCodeReplacement: () =>
			showDialog({
				title: "Get a new code?",
				message: "Your old code stops working for good. You stay in all your classes.",
				actions: [
					{
						label: "Get a new code",
						onPress: () => runAction("Couldn’t get a new code", () => account.replaceCode()),
					},
				],
			}),
	}
}
