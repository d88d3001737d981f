import type { AppConfig } from '../core';

// The bundler inlines these from the environment or from .env.
declare const process: {
  env: {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_SUPPORT_EMAIL?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
  };
};

interface BuildSettings extends AppConfig {
  sentryDsn: string | undefined;
}

/** Throws when a required setting is missing, or a release build's API address is not HTTPS. */
export function readBuildSettings(): BuildSettings {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  const supportEmail = process.env.EXPO_PUBLIC_SUPPORT_EMAIL?.trim();
  if (!apiUrl || !supportEmail) {
    throw new Error(
      'EXPO_PUBLIC_API_URL and EXPO_PUBLIC_SUPPORT_EMAIL must be set at build time'
    );
  }
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl} must use https in a release build`);
  }
  return { apiUrl, supportEmail, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN };
}
