import { Platform } from 'react-native';

import { registerApp } from '@/app/register-app';
import { API_URL } from '@/config/environment';
import { createServices } from '@/services/adapters/create-services';

import { createPreviewNotifier } from './preview-notifier';

const services = createServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL ?? API_URL });

// The browser preview stands in for a phone: it offers device storage and records notifications.
registerApp(
  Platform.OS === 'web'
    ? { ...services, hasDeviceStorage: true, notifier: createPreviewNotifier() }
    : services,
);
