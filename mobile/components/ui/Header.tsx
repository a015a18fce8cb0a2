import { useNavigation } from "@react-navigation/native"
import type { PropsWithChildren, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { theme } from "../../helpers/theme"
import { AppText } from "./AppText"
import { IconButton } from "./Button"

export interface HeaderProps {
	title: string
	subtitle?: string
	/** A root screen has a large title and no Back button. */
	isRoot?: boolean
	leading?: ReactNode
}

/** `children` are the trailing controls. */
export function Header({
	title,
	subtitle,
	isRoot,
	leading,
	children,
}: PropsWithChildren<HeaderProps>): ReactNode {
	const navigation = useNavigation()
	const { top } = useSafeAreaInsets()
	return (
		<View style={[styles.bar, { paddingTop: top }]}>
			<View style={[styles.content, isRoot && styles.rootContent]}>
				{!isRoot && (
					<IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
				)}
				{leading && <View style={styles.leading}>{leading}</View>}
				<View style={styles.titles}>
					<AppText
						role="heading"
						bold
						size={isRoot ? "title" : "heading"}
						color={isRoot ? "primary" : "text"}
						numberOfLines={1}
					>
						{title}
					</AppText>
					{subtitle ? (
						<AppText size="small" color="secondaryText" numberOfLines={1}>
							{subtitle}
						</AppText>
					) : null}
				</View>
				{children}
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	bar: {
		backgroundColor: theme.colors.surface,
		borderBottomWidth: 1,
		borderColor: theme.colors.border,
	},
	content: {
		flexDirection: "row",
		alignItems: "center",
		minHeight: 62,
		paddingLeft: 4,
		paddingRight: theme.spacing.sm,
	},
	rootContent: { paddingLeft: theme.spacing.md },
	leading: { marginRight: theme.spacing.sm },
	titles: { flex: 1, marginRight: theme.spacing.xs },
})
