import type { SystemUi } from '@/services/systemUi';

export const browserSystemUi: SystemUi = {
  confirmAction: async ({ title, message }) =>
    window.confirm(message ? `${title}\n\n${message}` : title),
  openAppSettings: async () => window.alert("On a phone, this opens Sorrel's system settings."),
  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
};
