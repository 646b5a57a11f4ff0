import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type OnboardingParamList = {
  Welcome: undefined;
  DialerRole: undefined;
  Permissions: undefined;
  CommunityPicker: undefined;
  FirstDownload: undefined;
};

export type OnboardingScreenProps = Pick<NativeStackScreenProps<OnboardingParamList>, 'navigation'>;
