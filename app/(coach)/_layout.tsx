export { AccountStack as default } from '@/components/navigation/AccountStack';

export const unstable_settings = { anchor: '(tabs)' };
