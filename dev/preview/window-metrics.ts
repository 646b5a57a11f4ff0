import { Dimensions, type ScaledSize } from 'react-native';

/** Makes `Dimensions` describe the phone's screen, which is `<body>`, and not the browser's window. */
export function emulateWindowMetrics(fontScale: number): void {
  function applyMetrics({ window }: { window: ScaledSize }): void {
    Object.assign(window, { width: document.body.clientWidth, fontScale });
  }
  applyMetrics({ window: Dimensions.get('window') });
  Dimensions.addEventListener('change', applyMetrics);
}
