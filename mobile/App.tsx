import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular"
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold"
import Ionicons from "@expo/vector-icons/Ionicons"
import { useFonts } from "expo-font"
import { StatusBar } from "expo-status-bar"
import { useEffect, useState, type ReactNode } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { LoadingState } from "./components/ui/EmptyState"
import { OverlayHost } from "./components/ui/OverlayHost"
import { AppReactContext } from "./hooks/useApp"
import { RootNavigator } from "./navigation/RootNavigator"
import type { AppDependencies } from "./services/adapters"
import { createClient } from "./stores/client"

export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
	const [context] = useState(() => ({ dependencies, client: createClient(dependencies) }))
	const [areFontsLoaded, fontError] = useFonts({
		Nunito_400Regular,
		Nunito_700Bold,
		...Ionicons.font,
	})
	useEffect(() => context.client.start(), [context])

	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<KeyboardProvider>
					<StatusBar style="dark" />
					<AppReactContext value={context}>
						<OverlayHost>
							{areFontsLoaded || fontError ? <RootNavigator /> : <LoadingState />}
						</OverlayHost>
					</AppReactContext>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	)
}
