import { registerApp } from '@/registerApp';
import { createCrashReporter } from '@/services/crashReporter';
import { createNativeServices } from '@/services/createNativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

registerApp(createNativeServices(apiUrl, createCrashReporter()));
