import type { ReactElement, ReactNode } from "react"
import { SectionList, StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Divider } from "./Card"
import { SectionLabel } from "./SectionLabel"

interface CardListProps<Item> {
	/** Empty sections are omitted. */
	sections: { key: string; title?: string; data: Item[] }[]
	getKey: (item: Item) => string
	renderRow: (item: Item) => ReactNode
	header?: ReactElement | null
	footer?: ReactElement | null
}

/** A virtualized list that draws each section as one card of rows. */
export function CardList<Item>({
	sections,
	getKey,
	renderRow,
	header,
	footer,
}: CardListProps<Item>): ReactNode {
	return (
		<SectionList
			tabIndex={0}
			sections={sections.filter((section) => section.data.length > 0)}
			keyExtractor={getKey}
			initialNumToRender={14}
			stickySectionHeadersEnabled={false}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
			ListHeaderComponent={header}
			ListHeaderComponentStyle={styles.header}
			ListFooterComponent={footer}
			renderSectionHeader={({ section }) =>
				section.title ? (
					<View style={styles.title}>
						<SectionLabel text={section.title} />
					</View>
				) : null
			}
			renderItem={({ item, index, section }) => (
				<View
					style={[
						styles.row,
						index === 0 && styles.firstRow,
						index === section.data.length - 1 && styles.lastRow,
					]}
				>
					{index > 0 && <Divider />}
					{renderRow(item)}
				</View>
			)}
		/>
	)
}

const styles = StyleSheet.create({
	content: { padding: theme.spacing.md },
	header: { gap: theme.spacing.md, marginBottom: theme.spacing.md },
	title: { marginBottom: theme.spacing.xs },
	row: { backgroundColor: theme.colors.surface },
	firstRow: { borderTopLeftRadius: theme.radii.card, borderTopRightRadius: theme.radii.card },
	lastRow: {
		borderBottomLeftRadius: theme.radii.card,
		borderBottomRightRadius: theme.radii.card,
		marginBottom: theme.spacing.md,
		boxShadow: theme.shadows.card,
	},
})
