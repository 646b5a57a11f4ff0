import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

/** UTF-16 offsets into a string; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface UiAction {
  label: string;
  icon?: IconName;
  onPress(): void;
}

export interface ToastOptions {
  message: string;
  /** Adds an icon. */
  tone?: 'success' | 'error';
  action?: UiAction;
}
