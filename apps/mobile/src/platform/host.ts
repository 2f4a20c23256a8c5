import * as Haptics from 'expo-haptics';

export const isBrowser: boolean = false;

export const defaultServerUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

export { randomUUID as newId } from 'expo-crypto';

/** The system scales text by itself. */
export function textSize(points: number, _maxScale?: number): number {
  return points;
}

export function tick(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

/** Stores deliver updates. */
export function watchForRelease(_onReady: (reload: () => void) => void): void {}

/** Keys are read in the browser only. */
export function useKeys(_actions: Record<string, () => void>, _isActive: boolean): void {}
