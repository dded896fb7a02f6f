import { openURL } from 'expo-linking';

import { AppError } from './errors';

/** Opens `url` in the browser or the mail app. */
export async function openExternalUrl(url: string): Promise<void> {
  await openURL(url).catch((error: Error) => {
    throw new AppError({ code: 'no_url_handler', message: error.message });
  });
}
