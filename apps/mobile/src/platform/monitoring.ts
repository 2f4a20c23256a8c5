import type { ErrorEvent } from '@sentry/react-native';

/** Built from a list of what may leave: an error's message, like a URL or a breadcrumb, can quote an email. */
function scrub(
  { event_id, timestamp, level, platform, release, dist, sdk, exception }: ErrorEvent,
  userId?: string,
): ErrorEvent {
  const values = exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    // A message of several lines can be parsed into frames, but those have no line number.
    stacktrace: {
      frames: stacktrace?.frames
        ?.filter(({ lineno }) => lineno)
        .map(({ filename, function: name, lineno, colno }) => ({ filename, function: name, lineno, colno })),
    },
  }));
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    sdk,
    exception: { values },
    user: { id: userId },
  };
}

let capture: ((error: unknown) => void) | undefined;

/** Sentry is a third of the bundle, so it loads only when the server names a DSN. */
export async function startMonitoring(dsn: string, userId: () => string | undefined): Promise<void> {
  if (capture) return;
  const Sentry = await import('@sentry/react-native');
  capture = Sentry.captureException;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    beforeSend: (event) => scrub(event, userId()),
  });
}

export function reportError(error: unknown): void {
  capture?.(error);
}
