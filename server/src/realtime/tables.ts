import { bigserial, customType, pgTable } from 'drizzle-orm/pg-core';

import { creationColumns } from '../db/columns';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The Socket.IO adapter briefly stores events here that exceed the NOTIFY payload limit. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  payload: bytea(),
  ...creationColumns,
});
