import { pairTestWatch } from '@dev/testing/testWatches';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { getButton, getText, goOffline } from '../support/phone';
import { enterWatchCode, openWatchSettings } from '../support/watch';

test('watch pairing', async ({ openPhone, server, member }) => {
  const page = await openPhone(member);
  await openWatchSettings(page);
  await captureScreen(page, 'watch/empty', { includesSmallPhone: true });

  await pairTestWatch(server, member, 'Galaxy Watch7 Classic 44 mm Bluetooth');
  await pairTestWatch(server, member, 'Apple Watch');
  await getText(page, 'Apple Watch').waitFor();
  await captureScreen(page, 'watch/paired', { includesSmallPhone: true });

  await enterWatchCode(page, 'WDJB');
  await captureScreen(page, 'watch/invalid', { scrollTarget: getButton(page, 'Pair watch') });

  await goOffline(page);
  await enterWatchCode(page, 'WDJB-MJHT');
  await getText(page, /^We can't reach Sorrel/).waitFor();
  await captureScreen(page, 'watch/offline', { scrollTarget: getButton(page, 'Pair watch') });
});
