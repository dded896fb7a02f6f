export { ScreenStack as default } from '@/components/navigation/ScreenStack';

export const unstable_settings = { anchor: 'sign-in' };
