import { NativeModules } from 'react-native';
import type { AppConfig } from '../core';

const DEV_API_PORT = 8000;

interface BuildSettings extends AppConfig {
  sentryDsn: string | undefined;
}

// The bundler inlines these from the environment or from .env.
declare const process: {
  env: {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_SUPPORT_EMAIL?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
  };
};

export function readBuildSettings(): BuildSettings {
  return { apiUrl: '', supportEmail: '', sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN };
}
