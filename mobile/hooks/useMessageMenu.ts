import { canChangePins, canDeleteMessage, type Message } from "@chalkpost/protocol"
import { copyText } from "../components/ui/CopyButton"
import { getMessagePreview } from "../helpers/formatting"
import { runAction, showDialog, showSheet, showToast, type SheetAction } from "../stores/overlays"
import type { OutboxEntry } from "../types/outbox"
import { useSession } from "./useSession"

interface MessageMenu {
	showMessageMenu: (message: Message) => void
	showPendingMenu: (entry: OutboxEntry) => void
	confirmEntryDeletion: (clientId: string) => void
}

function createCopyActions(text: string | null): SheetAction[] {
	if (!text) return []
	return [
		{
			label: "Copy",
			icon: "copy-outline",
			onPress: () => void copyText(text).then((outcome) => showToast({ text: outcome })),
		},
	]
}

function createDeleteAction(onPress: () => void): SheetAction {
	return { label: "Delete", icon: "trash-outline", isDestructive: true, onPress }
}

function confirmDeletion(consequence: string, onConfirm: () => void): void {
	showDialog({
		title: "Delete this message?",
		message: consequence,
		actions: [{ label: "Delete", isDestructive: true, onPress: onConfirm }],
	})
}

/** The long-press sheets. They read the stores when opened, so message rows need no subscription. */
export function useMessageMenu(): MessageMenu {
	const { userId, groups, groupActions, outbox } = useSession()

	function confirmMessageDeletion(message: Message): void {
		confirmDeletion("It will be deleted for everyone in the group.", () =>
			runAction("Couldn’t delete this message", () => groupActions.deleteMessage(message)),
		)
	}

	function confirmEntryDeletion(clientId: string): void {
		confirmDeletion("It hasn’t been sent.", () => outbox.removeEntry(clientId))
	}

	return {
		confirmEntryDeletion,

		showMessageMenu(message) {
			const summary = groups.getGroup(message.groupId)?.summary
			if (!summary || message.deleted) return
			const { role, pinnedMessageIds } = summary
			const actions = createCopyActions(message.text)
			// The current count is passed so that the server explains a refused 11th pin.
			if (canChangePins(role, pinnedMessageIds.length).allowed) {
				const isPinned = pinnedMessageIds.includes(message.id)
				actions.push({
					label: isPinned ? "Unpin" : "Pin",
					icon: "pin-outline",
					onPress: () =>
						runAction(`Couldn’t ${isPinned ? "unpin" : "pin"} this message`, () =>
							groupActions.setPin(message, !isPinned),
						),
				})
			}
			if (canDeleteMessage({ userId, role }, message.senderId).allowed)
				actions.push(createDeleteAction(() => confirmMessageDeletion(message)))
			if (actions.length > 0)
				showSheet({ title: "Message", message: getMessagePreview(message), actions })
		},

		showPendingMenu({ clientId, text, status }) {
			const actions = createCopyActions(text)
			if (status === "failed")
				actions.push(createDeleteAction(() => confirmEntryDeletion(clientId)))
			if (actions.length > 0) showSheet({ title: "Unsent message", actions })
		},
	}
}
