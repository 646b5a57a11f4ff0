import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  DialPad: { dialString: string } | undefined;
  Recents: { filter: 'missed' } | undefined;
  Search: { text: string } | undefined;
  Notices: { noticeId?: string } | undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ListingDetail: { listingId: string } | { contactId: string };
  Emergency: undefined;
  /** The dial pad outside the tabs, so that a call can be placed before onboarding ends. */
  Dialer: { dialString: string } | undefined;
  Preferences: undefined;
  Communities: undefined;
  BlockedNumbers: undefined;
  SpeedDial: undefined;
  SpeedDialPicker: { digit: string };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends RootStackParamList {}
  }
}
