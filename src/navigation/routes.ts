import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  Unlock: undefined;
  OrderHome: undefined;
  PrintSheet: undefined;
  ScanSubject: undefined;
  ScanBriefing: undefined;
  /** Scan Setup and Recording, which share one running camera. */
  Capture: undefined;
  Review: undefined;
  Upload: undefined;
  Placement: undefined;
  YourData: undefined;
};

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;
