import { Image } from "expo-image"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, {
	clamp,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated"
import { theme } from "../../helpers/theme"
import { useImageSource } from "../../hooks/useImageSource"

const MAX_SCALE = 3
const DOUBLE_TAP_SCALE = 2

interface ZoomableImageProps {
	uri: string
	label: string
	onError: () => void
}

/** Limits `offset` so that the scaled image still covers a viewport of `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
	"worklet"
	const maxOffset = (length * (scale - 1)) / 2
	return clamp(offset, -maxOffset, maxOffset)
}

export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactNode {
	const source = useImageSource(uri)
	const viewport = useSharedValue({ width: 0, height: 0 })
	const scale = useSharedValue(1)
	const offset = useSharedValue({ x: 0, y: 0 })

	const gesture = Gesture.Simultaneous(
		Gesture.Pinch().onChange(({ scaleChange }) => {
			scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))
		}),
		Gesture.Pan().onChange(({ changeX, changeY }) => {
			offset.set({
				x: clampOffset(offset.get().x + changeX, viewport.get().width, scale.get()),
				y: clampOffset(offset.get().y + changeY, viewport.get().height, scale.get()),
			})
		}),
		Gesture.Tap()
			.numberOfTaps(2)
			.onEnd(() => {
				scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))
			}),
	)

	const transformStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateX: clampOffset(offset.get().x, viewport.get().width, scale.get()) },
			{ translateY: clampOffset(offset.get().y, viewport.get().height, scale.get()) },
			{ scale: scale.get() },
		],
	}))

	return (
		<GestureDetector gesture={gesture}>
			<View
				collapsable={false}
				style={styles.viewport}
				onLayout={({ nativeEvent: { layout } }) =>
					viewport.set({ width: layout.width, height: layout.height })
				}
			>
				<Animated.View style={[styles.zoomedView, transformStyle]}>
					<Image
						source={source}
						accessible
						accessibilityLabel={label}
						contentFit="contain"
						cachePolicy="none"
						style={styles.image}
						onError={onError}
					/>
				</Animated.View>
			</View>
		</GestureDetector>
	)
}

const styles = StyleSheet.create({
	viewport: { flex: 1, overflow: "hidden", backgroundColor: theme.colors.text },
	zoomedView: { flex: 1 },
	// expo-image decodes at the view's size, so the view is doubled to keep zoomed text sharp.
	// Disabling its downscaling instead would let a very large PNG exhaust the memory.
	image: {
		position: "absolute",
		top: "-50%",
		left: "-50%",
		width: "200%",
		height: "200%",
		transform: [{ scale: 0.5 }],
	},
})
