import type { PathConfig } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { IconName } from '../components/Icon';
import type { ScreenProps, SignedOutScreens, StackScreens, TabScreens } from '../utils/routes';

/** A link is a path under perks:// on a phone, and under /app/ in a browser. */
type Link = string | Pick<PathConfig<object>, 'path' | 'parse' | 'alias'>;

export type Tabs = Record<
  keyof TabScreens,
  { component: ComponentType; link: Link; icon: IconName }
>;

export type Stack = {
  [Name in keyof StackScreens]: {
    component: ComponentType<ScreenProps<Name>>;
    /** None for a screen that makes sense only from another. */
    link?: Link;
  };
};

export type SignedOutStack = {
  [Name in keyof SignedOutScreens]: { component: ComponentType<ScreenProps<Name>> };
};

/** What one feature adds. */
export interface Screens {
  tabs?: Partial<Tabs>;
  stack?: Partial<Stack>;
  signedOut?: Partial<SignedOutStack>;
}
