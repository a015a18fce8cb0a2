import {
	Children,
	Fragment,
	type PropsWithChildren,
	type ReactElement,
	type ReactNode,
} from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import { theme } from "../../helpers/theme"

export function Card({ style, ...props }: ViewProps): ReactNode {
	return <View style={[styles.card, styles.padded, style]} {...props} />
}

export function Divider(): ReactNode {
	return <View style={styles.divider} />
}

/** A card of `Row` children with dividers between them. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
	return (
		<View style={styles.card}>
			{(Children.toArray(children) as ReactElement[]).map((child, index) => (
				<Fragment key={child.key}>
					{index > 0 && <Divider />}
					{child}
				</Fragment>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	card: {
		backgroundColor: theme.colors.surface,
		borderRadius: theme.radii.card,
		boxShadow: theme.shadows.card,
	},
	padded: { padding: theme.spacing.md, gap: theme.spacing.sm },
	divider: { height: 1, marginHorizontal: theme.spacing.md, backgroundColor: theme.colors.border },
})
