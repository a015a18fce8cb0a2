import { useIsFocused } from "@react-navigation/native"
import {
	useCallback,
	useEffect,
	useMemo,
	useRef,
	useState,
	type ReactElement,
	type ReactNode,
} from "react"
import { FlatList, Platform, StyleSheet, View, type NativeScrollEvent } from "react-native"
import { buildChatRows, type ChatRow } from "../../helpers/chatRows"
import { theme } from "../../helpers/theme"
import { useIsForeground, useSession } from "../../hooks/useSession"
import { useSubmission } from "../../hooks/useSubmission"
import type { Timeline } from "../../types/groupState"
import type { OutboxEntry } from "../../types/outbox"
import { Button } from "../ui/Button"
import { Notice } from "../ui/Notice"
import { Spinner } from "../ui/Spinner"
import { DaySeparator } from "./DaySeparator"
import { MessageRow } from "./MessageRow"
import { PendingMessageRow } from "./PendingMessageRow"

/** Beyond this scroll offset, the user is reading older messages. */
const FOLLOW_THRESHOLD = 60
const RELEASE_BATCH_SIZE = 8
const SCROLL_ANCHOR = { minIndexForVisible: 0 }
const KEYBOARD_DISMISS_MODE = Platform.select({ ios: "interactive", android: "on-drag" } as const)

interface MessageListProps {
	groupId: string
	timeline: Timeline
	entries: OutboxEntry[]
	hasUnreadMessages: boolean
}

function countSendingEntries(entries: OutboxEntry[]): number {
	return entries.filter(({ status }) => status === "sending").length
}

function renderRow({ item }: { item: ChatRow }): ReactElement {
	if (item.kind === "day") return <DaySeparator timestamp={item.timestamp} />
	return item.kind === "message" ? (
		<MessageRow message={item.message} />
	) : (
		<PendingMessageRow entry={item.entry} />
	)
}

export function MessageList({
	groupId,
	timeline: { messages, hasOlder },
	entries,
	hasUnreadMessages,
}: MessageListProps): ReactNode {
	const { userId, groupActions, outbox } = useSession()
	const listRef = useRef<FlatList<ChatRow>>(null)
	const scrollOffsetRef = useRef(0)
	const olderPage = useSubmission()
	const latestSequence = messages.at(-1)?.sequence ?? 0
	// While the user reads older messages, newer ones are withheld so that the content stays still.
	const [maxSequence, setMaxSequence] = useState(Infinity)
	// A long catch-up replaces the timeline, and with it the messages that the user was reading.
	if ((messages[0]?.sequence ?? 0) > maxSequence) setMaxSequence(Infinity)
	const isFollowing = maxSequence === Infinity
	// An own message replaces its pending row, so withholding it would make it disappear.
	const visibleMessages = useMemo(
		() =>
			messages.filter(({ sequence, senderId }) => sequence <= maxSequence || senderId === userId),
		[messages, maxSequence, userId],
	)
	const hasWithheldMessages = visibleMessages.length < messages.length
	const rows = useMemo(() => buildChatRows(visibleMessages, entries), [visibleMessages, entries])

	const isFocused = useIsFocused()
	const isReading = useIsForeground() && isFocused && isFollowing
	useEffect(() => {
		if (isReading) groupActions.markGroupRead(groupId)
	}, [groupActions, groupId, isReading, latestSequence])

	// The list is inverted, so its end is at offset 0.
	const scrollToEnd = useCallback(() => {
		listRef.current?.scrollToOffset({ offset: 0, animated: false })
		setMaxSequence(Infinity)
	}, [])

	// Sending or retrying a message returns to the end of the chat.
	useEffect(
		() =>
			outbox.store.subscribe((state, previousState) => {
				if (countSendingEntries(state.entries) > countSendingEntries(previousState.entries))
					scrollToEnd()
			}),
		[outbox, scrollToEnd],
	)

	/** Releases withheld messages in batches below the viewport, so that scrolling skips none. */
	function handleScroll({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
		const offset = contentOffset.y
		const isApproachingEnd = offset < Math.min(scrollOffsetRef.current, layoutMeasurement.height)
		scrollOffsetRef.current = offset
		if (offset <= (hasWithheldMessages ? 0 : FOLLOW_THRESHOLD)) setMaxSequence(Infinity)
		else if (isFollowing) setMaxSequence(latestSequence)
		else if (isApproachingEnd) {
			const withheldMessages = messages.filter(({ sequence }) => sequence > maxSequence)
			setMaxSequence(withheldMessages[RELEASE_BATCH_SIZE - 1]?.sequence ?? latestSequence)
		}
	}

	function loadOlderPage(): void {
		if (hasOlder) olderPage.submit(() => groupActions.loadOlderMessages(groupId))
	}

	const olderPageStatus = olderPage.failure ? (
		<Notice text="Couldn’t load older messages." onRetry={loadOlderPage} />
	) : (
		<Spinner />
	)
	return (
		<View style={styles.container}>
			<FlatList
				ref={listRef}
				testID="message-list"
				inverted
				data={rows}
				renderItem={renderRow}
				initialNumToRender={12}
				windowSize={7}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode={KEYBOARD_DISMISS_MODE}
				contentContainerStyle={styles.content}
				scrollEventThrottle={50}
				onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
				maintainVisibleContentPosition={isFollowing ? undefined : SCROLL_ANCHOR}
				onEndReached={olderPage.failure ? null : loadOlderPage}
				onEndReachedThreshold={1}
				ListFooterComponent={hasOlder ? olderPageStatus : null}
			/>
			{!isFollowing && (hasWithheldMessages || hasUnreadMessages) && (
				<Button
					icon="arrow-down"
					label="New messages"
					style={styles.newMessagesButton}
					onPress={scrollToEnd}
				/>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	container: { flex: 1 },
	content: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.sm },
	newMessagesButton: {
		position: "absolute",
		bottom: theme.spacing.sm,
		alignSelf: "center",
		borderRadius: theme.radii.round,
		boxShadow: theme.shadows.floating,
	},
})
