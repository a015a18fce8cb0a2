import { useIsFocused } from "@react-navigation/native"
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from "react"
import { FlatList, StyleSheet, View } from "react-native"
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

interface MessageListProps {
	groupId: string
	timeline: Timeline
	entries: OutboxEntry[]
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
}: MessageListProps): ReactNode {
	const { groupActions, outbox } = useSession()
	const listRef = useRef<FlatList<ChatRow>>(null)
	const olderPage = useSubmission()
	const latestSequence = messages.at(-1)?.sequence ?? 0
	// While the user reads older messages, newer ones are withheld so that the content stays still.
	const [maxSequence, setMaxSequence] = useState(Infinity)
	const hasWithheldMessages = latestSequence > maxSequence
	const rows = useMemo(
		() =>
			buildChatRows(
				messages.filter(({ sequence }) => sequence <= maxSequence),
				entries,
			),
		[messages, maxSequence, entries],
	)

	const isFocused = useIsFocused()
	const isReading = useIsForeground() && isFocused && !hasWithheldMessages
	useEffect(() => {
		if (isReading) groupActions.markGroupRead(groupId)
	}, [groupActions, groupId, isReading, latestSequence])

	// Sending a message returns to the end of the chat.
	useEffect(
		() =>
			outbox.store.subscribe((state, previousState) => {
				if (state.entries.length > previousState.entries.length) scrollToEnd(listRef.current)
			}),
		[outbox],
	)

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
				keyboardDismissMode="interactive"
				contentContainerStyle={styles.content}
				scrollEventThrottle={50}
				onScroll={({ nativeEvent }) => {
					const isFollowing = nativeEvent.contentOffset.y <= FOLLOW_THRESHOLD
					setMaxSequence((current) => (isFollowing ? Infinity : Math.min(current, latestSequence)))
				}}
				onEndReached={olderPage.failure ? null : loadOlderPage}
				onEndReachedThreshold={1}
				ListFooterComponent={hasOlder ? olderPageStatus : null}
			/>
			{hasWithheldMessages && (
				<Button
					icon="arrow-down"
					label="New messages"
					style={styles.newMessagesButton}
					onPress={() => scrollToEnd(listRef.current)}
				/>
			)}
		</View>
	)
}

/** The list is inverted, so its end is at offset 0. */
function scrollToEnd(list: FlatList<ChatRow> | null): void {
	list?.scrollToOffset({ offset: 0, animated: false })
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
