import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CaptureScreen } from '../screens/CaptureScreen';
import { OrderHomeScreen } from '../screens/OrderHomeScreen';
import { PlacementScreen } from '../screens/PlacementScreen';
import { PrintSheetScreen } from '../screens/PrintSheetScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { ScanBriefingScreen } from '../screens/ScanBriefingScreen';
import { ScanSubjectScreen } from '../screens/ScanSubjectScreen';
import { UnlockScreen } from '../screens/UnlockScreen';
import { UploadScreen } from '../screens/UploadScreen';
import { YourDataScreen } from '../screens/YourDataScreen';
import { useServices } from '../services';
import { useAppSelector } from '../store/hooks';
import { useColors, useIsDark } from '../theme';
import type { RouteParams } from './routes';
import { UnlockedOrderProvider } from './UnlockedOrderProvider';

const Stack = createNativeStackNavigator<RouteParams>();

function AppStack({ isUnlocked }: { isUnlocked: boolean }): ReactElement {
  const { crashReporter } = useServices();
  const { background } = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      onStateChange={(state) =>
        crashReporter.addBreadcrumb('navigation', `${state?.routes[state.index]?.name}`)
      }
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {isUnlocked ? (
          <>
            <Stack.Screen name="OrderHome" component={OrderHomeScreen} />
            <Stack.Screen name="PrintSheet" component={PrintSheetScreen} />
            <Stack.Screen name="ScanSubject" component={ScanSubjectScreen} />
            <Stack.Screen name="ScanBriefing" component={ScanBriefingScreen} />
            {/* An edge swipe must not end a recording or compete with a drag. */}
            <Stack.Group screenOptions={{ gestureEnabled: false }}>
              <Stack.Screen name="Capture" component={CaptureScreen} />
              <Stack.Screen name="Placement" component={PlacementScreen} />
            </Stack.Group>
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="Upload" component={UploadScreen} />
            <Stack.Screen name="YourData" component={YourDataScreen} />
          </>
        ) : (
          <Stack.Screen name="Unlock" component={UnlockScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactElement {
  const orderId = useAppSelector((state) => state.auth.orderId);
  return orderId ? (
    <UnlockedOrderProvider key={orderId} orderId={orderId}>
      <AppStack isUnlocked />
    </UnlockedOrderProvider>
  ) : (
    <AppStack isUnlocked={false} />
  );
}
