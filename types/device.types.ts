import type { Language } from './preferences.types';

export type Unsubscribe = () => void;

export interface DeviceLocale {
  /** Hebrew if that is the phone's language, otherwise English. */
  getLanguage(): Language;
  /** The locale's ISO 3166 country, which can differ from the SIM's. */
  getRegion(): string | null;
  /** Sets the direction of native views. It applies from the next launch or `restartApp`. */
  setRightToLeft(isRightToLeft: boolean): void;
  restartApp(): Promise<void>;
}

export type HapticEffect = 'light' | 'medium' | 'selection' | 'success' | 'error';

export interface Haptics {
  /** Does nothing if the system's touch feedback setting is off. */
  playEffect(effect: HapticEffect): void;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface AppLifecycle {
  isForeground(): boolean;
  addListener(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** Each method rejects if no installed app can take the request. */
export interface ExternalApps {
  composeMessage(dialString: string, body?: string): Promise<void>;
  composeEmail(address: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  shareText(title: string, text: string): Promise<void>;
}
