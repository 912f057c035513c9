/** Each feature adds its screens to these lists, from its file in navigation/. */
/* eslint-disable @typescript-eslint/no-empty-object-type, @typescript-eslint/no-namespace */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export interface TabScreens {}
export interface StackScreens {}
export interface SignedOutScreens {}

/** React Navigation wants a type that it can index, which an interface is not. */
export type ParamsOf<Screens> = { [Name in keyof Screens]: Screens[Name] };

export type StackParams = ParamsOf<
  StackScreens &
    SignedOutScreens & { Tabs: NavigatorScreenParams<ParamsOf<TabScreens>> | undefined }
>;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
