import * as Sentry from '@sentry/react-native';
import { redactText } from '../../domain/redact';
import type { CrashReporter } from '../core';

/** Native crash reports bypass beforeSend, so they must not collect anything to redact. */
const NATIVE_COLLECTION_OPTIONS: Sentry.ReactNativeOptions = {
  // iOS
  enableAutoBreadcrumbTracking: false,
  enableMemoryIntrospection: false,
  enableNetworkBreadcrumbs: false,
  // Android
  enableActivityLifecycleBreadcrumbs: false,
  enableAppComponentBreadcrumbs: false,
  enableAppLifecycleBreadcrumbs: false,
  enableNetworkEventBreadcrumbs: false,
  enableSystemEventBreadcrumbs: false,
  enableUserInteractionBreadcrumbs: false,
};

function redactBreadcrumb({
  timestamp,
  category,
  level,
  message,
}: Sentry.Breadcrumb): Sentry.Breadcrumb {
  return { timestamp, category, level, message: message && redactText(message) };
}

/** Copies the allowed fields only, so that a field that the SDK adds later is not sent. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { model: device?.model },
    },
    message: event.message && redactText(event.message),
    breadcrumbs: event.breadcrumbs?.map(redactBreadcrumb),
    exception: {
      values: event.exception?.values?.map((exception) => ({
        ...exception,
        value: exception.value && redactText(exception.value),
      })),
    },
  };
}

/** Without a `dsn` the SDK is never started, and its calls do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      sendClientReports: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      ...NATIVE_COLLECTION_OPTIONS,
      integrations: (defaults) => defaults.filter(({ name }) => name !== 'Breadcrumbs'),
      beforeBreadcrumb: redactBreadcrumb,
      beforeSend: redactEvent,
    });
  }
  return {
    captureError: (error) => Sentry.captureException(error),
    addBreadcrumb: (category, message) => Sentry.addBreadcrumb({ category, message }),
  };
}
