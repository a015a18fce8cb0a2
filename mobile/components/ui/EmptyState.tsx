import type { PropsWithChildren, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import type { IconName } from "../../types/icons"
import { AppText } from "./AppText"
import { IconCircle } from "./Icon"
import { ScrollContent } from "./Screen"
import { Spinner } from "./Spinner"

interface HeadlineProps {
	graphic: ReactNode
	title: string
	message?: string | null
	/** Uses the large, primary-colored title of the onboarding screens. */
	prominent?: boolean
}

export function Headline({ graphic, title, message, prominent }: HeadlineProps): ReactNode {
	return (
		<View style={styles.headline}>
			<View style={styles.graphic}>{graphic}</View>
			<AppText
				role="heading"
				bold
				centered
				size={prominent ? "display" : "title"}
				color={prominent ? "primary" : "text"}
			>
				{title}
			</AppText>
			{message ? (
				<AppText centered color="secondaryText">
					{message}
				</AppText>
			) : null}
		</View>
	)
}

interface EmptyStateProps extends PropsWithChildren, Pick<HeadlineProps, "title" | "message"> {
	icon: IconName
}

export function EmptyState({ icon, children, ...headline }: EmptyStateProps): ReactNode {
	return (
		<ScrollContent centered>
			<Headline graphic={<IconCircle name={icon} size={96} />} {...headline} />
			{children}
		</ScrollContent>
	)
}

export function LoadingState(): ReactNode {
	return (
		<View style={styles.loading}>
			<Spinner size="large" />
		</View>
	)
}

const styles = StyleSheet.create({
	headline: { gap: theme.spacing.xs },
	graphic: { alignItems: "center", marginBottom: 4 },
	loading: { flex: 1, justifyContent: "center" },
})
