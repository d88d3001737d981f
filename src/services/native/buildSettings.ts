import type { AppConfig } from '../core';

// The bundler inlines these, after metro.config.js has checked them.
declare const process: {
  env: {
    EXPO_PUBLIC_API_URL: string;
    EXPO_PUBLIC_SUPPORT_EMAIL: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
  };
};

interface BuildSettings extends AppConfig {
  sentryDsn: string | undefined;
}

export function readBuildSettings(): BuildSettings {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL.trim().replace(/\/+$/, ''),
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL.trim(),
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  };
}
