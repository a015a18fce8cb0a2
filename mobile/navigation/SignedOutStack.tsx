import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactNode } from "react"
import { ProfileSetupScreen } from "../screens/onboarding/ProfileSetupScreen"
import { RecoverySignInScreen } from "../screens/onboarding/RecoverySignInScreen"
import { WelcomeScreen } from "../screens/onboarding/WelcomeScreen"
import type { SignedOutStackParams } from "../types/navigation"

const Stack = createNativeStackNavigator<SignedOutStackParams>()

export function SignedOutStack(): ReactNode {
	return (
		<Stack.Navigator screenOptions={{ headerShown: false }}>
			<Stack.Screen name="Welcome" component={WelcomeScreen} />
			<Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
			<Stack.Screen name="RecoverySignIn" component={RecoverySignInScreen} />
		</Stack.Navigator>
	)
}
