import type * as Sentry from '@sentry/react-native';
import type { Breadcrumb, CrashReporter } from './CrashReporter';

type SentrySdk = Pick<
  typeof Sentry,
  'init' | 'captureException' | 'addBreadcrumb'
>;

const ALLOWED_CATEGORIES = new Set<string | undefined>([
  'reroute',
  'request',
] satisfies Breadcrumb['category'][]);

function isAllowedBreadcrumb({ category }: Sentry.Breadcrumb): boolean {
  return ALLOWED_CATEGORIES.has(category);
}

/** Reports carry no location, search text or note. Without a `dsn`, nothing is sent. */
export function startSentryCrashReporter(
  sentry: SentrySdk,
  dsn: string | undefined,
): CrashReporter {
  if (dsn) {
    sentry.init({
      dsn,
      sendDefaultPii: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      // Native crashes bypass the hooks below, so each native source is disabled too.
      enableCaptureFailedRequests: false,
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableNetworkEventBreadcrumbs: false,
      enableActivityLifecycleBreadcrumbs: false,
      enableAppLifecycleBreadcrumbs: false,
      enableAppComponentBreadcrumbs: false,
      enableSystemEventBreadcrumbs: false,
      enableUserInteractionBreadcrumbs: false,
      enableMemoryIntrospection: false,
      // This integration records request URLs and console output.
      integrations: defaults =>
        defaults.filter(({ name }) => name !== 'Breadcrumbs'),
      beforeBreadcrumb: breadcrumb =>
        isAllowedBreadcrumb(breadcrumb) ? breadcrumb : null,
      beforeSend: event => ({
        ...event,
        breadcrumbs: event.breadcrumbs?.filter(isAllowedBreadcrumb),
        extra: undefined,
        request: undefined,
        user: undefined,
      }),
    });
  }

  return {
    captureError: error => {
      sentry.captureException(error);
    },
    addBreadcrumb: ({ category, ...data }) =>
      sentry.addBreadcrumb({ category, data }),
  };
}
