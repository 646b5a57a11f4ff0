import { i18n } from '@/locales/i18n';
import type { PreferencesService } from '@/services/preferences.service';
import type { RegionsService } from '@/services/regions.service';
import type { DeviceLocale, Unsubscribe } from '@/types/device.types';
import type { Language } from '@/types/preferences.types';
import type { TelecomConfiguration, TelecomModule } from '@/types/telecom.types';
import { runDetached } from '@/utils/report-error';
import { createSerialQueue } from '@/utils/serial-queue';

export interface TelecomConfigurationService {
  /** Sends the configuration to the telecom module now and after each change. */
  start(): Unsubscribe;
}

interface TelecomConfigurationServiceOptions {
  telecom: Pick<TelecomModule, 'setConfiguration'>;
  locale: DeviceLocale;
  preferences: Pick<PreferencesService, 'store'>;
  regions: Pick<RegionsService, 'store'>;
}

function getLabels(language: Language): TelecomConfiguration['labels'] {
  const t = i18n.getFixedT(language);
  return {
    incomingCall: t('call.status.incoming'),
    ongoingCall: t('call.status.ongoing'),
    dialing: t('call.status.dialing'),
    onHold: t('call.status.onHold'),
    callEnded: t('call.status.ended'),
    conferenceCall: t('call.party.conference'),
    withheldNumber: t('call.party.restricted'),
    voicemail: t('call.party.voicemail'),
    answer: t('call.actions.answer'),
    decline: t('call.actions.decline'),
    end: t('call.actions.end'),
    missedCall: t('call.status.missed'),
    missedCalls: t('call.notifications.missedCalls'),
    callBack: t('call.notifications.callBack'),
    message: t('common.message'),
    sourceContact: t('common.sources.contact'),
    sourceListing: t('common.sources.listing'),
    phoneHome: t('common.phoneLabels.home'),
    phoneMobile: t('common.phoneLabels.mobile'),
    phoneWork: t('common.phoneLabels.work'),
    phoneFax: t('common.phoneLabels.fax'),
    incomingChannel: t('call.notifications.incomingChannel'),
    ongoingChannel: t('call.notifications.ongoingChannel'),
    missedChannel: t('call.notifications.missedChannel'),
  };
}

export function createTelecomConfigurationService({
  telecom,
  locale,
  preferences,
  regions,
}: TelecomConfigurationServiceOptions): TelecomConfigurationService {
  const enqueueSend = createSerialQueue();
  let sentJson: string | null = null;

  function getConfiguration(): TelecomConfiguration {
    const { language, callerIdOrder } = preferences.store.getState();
    return {
      sourceOrder:
        callerIdOrder === 'contactFirst' ? ['contact', 'listing'] : ['listing', 'contact'],
      localeRegion: locale.getRegion(),
      installedCountries: regions.store.getState().installedCountries,
      isRtl: i18n.dir(language) === 'rtl',
      labels: getLabels(language),
    };
  }

  async function sendChangedConfiguration(): Promise<void> {
    const configuration = getConfiguration();
    const json = JSON.stringify(configuration);
    if (json === sentJson) return;
    await telecom.setConfiguration(configuration);
    sentJson = json;
  }

  function scheduleSend(): void {
    runDetached('configure telecom', enqueueSend(sendChangedConfiguration));
  }

  function start(): Unsubscribe {
    scheduleSend();
    const unsubscribePreferences = preferences.store.subscribe(scheduleSend);
    const unsubscribeRegions = regions.store.subscribe(scheduleSend);
    return () => {
      unsubscribePreferences();
      unsubscribeRegions();
    };
  }

  return { start };
}
