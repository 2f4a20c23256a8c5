import { useEffect, useEffectEvent } from 'react';

export const isBrowser: boolean = true;

export const defaultServerUrl: string = location.origin;

/** `crypto.randomUUID` is missing on plain HTTP. */
export { v4 as newId } from 'uuid';

/** In rem, so that text follows the browser's font size. React Native's types know only numbers. */
export function textSize(points: number, maxScale = 10): number {
  return `min(${points / 16}rem, ${points * maxScale}px)` as unknown as number;
}

export function tick(): void {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(10);
}

export function watchForRelease(onReady: (reload: () => void) => void): void {
  // Missing on plain HTTP, where the app then works online only.
  const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
  let isControlled = Boolean(workers?.controller);
  workers?.addEventListener('controllerchange', () => {
    if (isControlled) onReady(() => location.reload());
    isControlled = true;
  });
  void workers?.register('/sw.js').then((registration) => {
    document.addEventListener(
      'visibilitychange',
      () => document.hidden || registration.update().catch(() => {}),
    );
  });
}

export function useKeys(actions: Record<string, () => void>, isActive: boolean): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const isTyping =
      (event.target as Element).closest('input, textarea') || document.querySelector('[aria-modal="true"]');
    // A held key must not approve one draft after another.
    const isHeld = event.repeat && !'jk'.includes(event.key);
    const action = actions[event.key];
    if (!action || isTyping || isHeld || event.metaKey || event.ctrlKey || event.altKey) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    if (!isActive) return;
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [isActive]);
}
