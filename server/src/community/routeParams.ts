import * as z from 'zod';

import { uuidSchema } from '@core/common/fields';

export const groupParamsSchema = z.object({ groupId: uuidSchema });
export const postParamsSchema = z.object({ postId: uuidSchema });
