import type { KeyPart } from '@leafmark/domain/key';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Identify: undefined;
  Guide: undefined;
  Collection: undefined;
  Map: undefined;
  Games: undefined;
};

export const DEFERRED_TABS = ['Guide', 'Collection', 'Map', 'Games'] as const;

/** An optional `findId` names the Find that the user is identifying on that screen. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Results: { findId: string; isNewCapture?: boolean };
  AddPhoto: { findId: string; part: KeyPart };
  SpeciesDetail: { speciesId: string; part?: string; findId?: string };
  FindDetail: { findId: string; isPlacingPin?: boolean };
  FindPhoto: { findId: string };
  Game: { gameId: string; poolId?: string };
  /** `questionId` and `answerId` carry over an answer given on Results. */
  TreeKey: { findId?: string; questionId?: string; answerId?: string } | undefined;
  Compare: { firstSpeciesId: string; secondSpeciesId: string; findId?: string };
  MonthlyTrees: undefined;
  Album: undefined;
  Settings: undefined;
  SignIn: undefined;
  About: undefined;
  Help: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParamList {}
  }
}
