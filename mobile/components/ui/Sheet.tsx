import BottomSheet, {
	BottomSheetBackdrop,
	BottomSheetScrollView,
	type BottomSheetBackdropProps,
	type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { theme } from "../../helpers/theme"
import { useModalBehavior } from "../../hooks/useModalBehavior"
import type { SheetOptions } from "../../stores/overlays"
import { AppText } from "./AppText"
import { Badge } from "./Badge"
import { Button } from "./Button"
import { Icon } from "./Icon"
import { Row } from "./Row"

const ANIMATION = { duration: 180 }

interface SheetProps extends SheetOptions {
	onClose: () => void
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
	return (
		<BottomSheetBackdrop
			{...props}
			opacity={1}
			style={[props.style, styles.backdrop]}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			accessibilityLabel="Close menu"
		/>
	)
}

/** The default background has the role "adjustable", although it has no value to adjust. */
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
	return <View style={[style, styles.background]} />
}

export function Sheet({ title, message, actions, onClose }: SheetProps): ReactNode {
	const { top, bottom } = useSafeAreaInsets()
	useModalBehavior(onClose)

	return (
		<BottomSheet
			enablePanDownToClose
			accessible={false}
			accessibilityRole="none"
			accessibilityLabel={null}
			topInset={top}
			animationConfigs={ANIMATION}
			backdropComponent={Backdrop}
			backgroundComponent={Background}
			handleComponent={null}
			onClose={onClose}
		>
			<BottomSheetScrollView>
				<View
					role="dialog"
					aria-modal
					aria-label={title}
					style={{ paddingBottom: bottom }}
					onAccessibilityEscape={onClose}
				>
					<View style={styles.handle} />
					<View style={styles.titles}>
						<AppText role="heading" bold size="heading" numberOfLines={2}>
							{title}
						</AppText>
						{message ? (
							<AppText size="small" color="secondaryText" numberOfLines={3}>
								{message}
							</AppText>
						) : null}
					</View>
					{actions.map(({ label, icon, badge, isDestructive, onPress }) => (
						<Row
							key={label}
							title={label}
							titleColor={isDestructive ? "danger" : "text"}
							leading={<Icon name={icon} color={isDestructive ? "danger" : "primary"} />}
							trailing={badge ? <Badge text={badge} /> : null}
							onPress={() => {
								onClose()
								onPress()
							}}
						/>
					))}
					<Button variant="tinted" label="Cancel" style={styles.cancel} onPress={onClose} />
				</View>
			</BottomSheetScrollView>
		</BottomSheet>
	)
}

const styles = StyleSheet.create({
	backdrop: { backgroundColor: theme.colors.backdrop },
	background: { backgroundColor: theme.colors.surface, borderRadius: theme.radii.card },
	handle: {
		alignSelf: "center",
		width: 40,
		height: 4,
		marginTop: theme.spacing.xs,
		borderRadius: 2,
		backgroundColor: theme.colors.border,
	},
	titles: { padding: theme.spacing.md, paddingBottom: theme.spacing.xs, gap: 4 },
	cancel: { margin: theme.spacing.md, marginTop: theme.spacing.xs },
})
