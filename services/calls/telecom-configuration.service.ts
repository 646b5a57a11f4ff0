import { i18n } from '@/locales/i18n';
import type { DirectoryService } from '@/services/directory/directory.service';
import type { PreferencesService } from '@/services/preferences.service';
import { getInstalledCountries } from '@/services/regions.service';
import type { DeviceLocale, Unsubscribe } from '@/types/device.types';
import type { Language } from '@/types/preferences.types';
import type { TelecomConfiguration, TelecomModule } from '@/types/telecom.types';
import { reportError, runDetached } from '@/utils/report-error';
import { createSerialQueue } from '@/utils/serial-queue';

export interface TelecomConfigurationService {
  /** Sends the configuration to the telecom module, unless it already has it. */
  sendConfiguration(): Promise<void>;
  /** Sends the configuration now and after each change. */
  start(): Unsubscribe;
}

interface TelecomConfigurationServiceOptions {
  telecom: Pick<TelecomModule, 'setConfiguration'>;
  locale: DeviceLocale;
  preferences: Pick<PreferencesService, 'store'>;
  directory: Pick<DirectoryService, 'store' | 'loadDirectory'>;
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
  directory,
}: TelecomConfigurationServiceOptions): TelecomConfigurationService {
  const enqueueSend = createSerialQueue();
  let sentJson: string | null = null;

  function getConfiguration(): TelecomConfiguration {
    const { language, callerIdOrder } = preferences.store.getState();
    return {
      sourceOrder:
        callerIdOrder === 'contactFirst' ? ['contact', 'listing'] : ['listing', 'contact'],
      localeRegion: locale.getRegion(),
      installedCountries: getInstalledCountries(directory.store.getState()),
      isRtl: i18n.dir(language) === 'rtl',
      labels: getLabels(language),
    };
  }

  async function sendChangedConfiguration(): Promise<void> {
    // Before that, the countries that the module has stored would be replaced with none.
    await directory.loadDirectory().catch((error) => reportError('load directory', error));
    const configuration = getConfiguration();
    const json = JSON.stringify(configuration);
    if (json === sentJson) return;
    await telecom.setConfiguration(configuration);
    sentJson = json;
  }

  const sendConfiguration = (): Promise<void> => enqueueSend(sendChangedConfiguration);

  function scheduleSend(): void {
    runDetached('configure telecom', sendConfiguration());
  }

  function start(): Unsubscribe {
    scheduleSend();
    const unsubscribePreferences = preferences.store.subscribe(scheduleSend);
    const unsubscribeDirectory = directory.store.subscribe(scheduleSend);
    return () => {
      unsubscribePreferences();
      unsubscribeDirectory();
    };
  }

  return { sendConfiguration, start };
}
