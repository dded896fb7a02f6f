import path from 'node:path';

import { eq } from 'drizzle-orm';
import sharp from 'sharp';

import { getFirstName } from '@core/accounts/profile';
import { HOUR_MS, MINUTE_MS } from '@core/common/dates';
import type { ContentReference } from '@core/community/schemas';
import { CONTENT_STORAGE } from '@server/community/contentRows';
import { createGroup } from '@server/community/memberships';
import { reportContent } from '@server/community/reports';
import type { Viewer } from '@server/community/sqlFragments';
import { memberships } from '@server/community/tables';
import { createComment, createPost } from '@server/community/writeContent';
import { storeUpload } from '@server/media/uploads';

import { SAMPLE_GROUPS, type SampleContent, type SamplePost } from './sampleGroups';
import type { Seed } from './Seed';

const COMMENT_INTERVAL_MS = 20 * MINUTE_MS;
const IMAGE_FILE_PATH = path.join(__dirname, '../../assets/illustrations/deadlift.png');

function getViewer(seed: Seed, firstName: string): Viewer {
  const user = [seed.coach, seed.secondCoach, ...seed.clients].find(
    ({ name }) => getFirstName(name) === firstName,
  );
  if (!user) throw new Error(`No seeded account has firstName ${firstName}`);
  return { userId: user.id, role: 'role' in user ? user.role : 'member' };
}

async function uploadImage({ context }: Seed, { userId }: Viewer): Promise<string> {
  const image = await sharp(IMAGE_FILE_PATH).flatten({ background: '#F7E6DF' }).jpeg().toBuffer();
  return storeUpload(context, userId, 'post', image);
}

/** Backdates a post or comment, and files its reports. */
async function applyHistory(
  seed: Seed,
  reference: ContentReference,
  { reports = {} }: SampleContent,
  createdAtMs: number,
): Promise<void> {
  const { table } = CONTENT_STORAGE[reference.type];
  await seed.context.database
    .update(table)
    .set({ createdAt: new Date(createdAtMs).toISOString() })
    .where(eq(table.id, reference.id));
  for (const [reporter, reason] of Object.entries(reports))
    await reportContent(seed.context, getViewer(seed, reporter), reference, reason);
}

async function seedPost(seed: Seed, groupId: string, sample: SamplePost): Promise<void> {
  const { database } = seed.context;
  const author = getViewer(seed, sample.author);
  const imagePath = sample.hasImage ? await uploadImage(seed, author) : null;
  const post = await createPost(database, author, groupId, { text: sample.text, imagePath });
  let createdAtMs = Date.now() - sample.ageHours * HOUR_MS - COMMENT_INTERVAL_MS;
  await applyHistory(seed, { type: 'post', id: post.id }, sample, createdAtMs);

  for (const comment of sample.comments ?? []) {
    const commenter = getViewer(seed, comment.author);
    const { id } = await createComment(database, commenter, post.id, { text: comment.text });
    createdAtMs += COMMENT_INTERVAL_MS;
    await applyHistory(seed, { type: 'comment', id }, comment, createdAtMs);
  }
}

export async function seedCommunity(seed: Seed): Promise<void> {
  const { database } = seed.context;
  for (const { coach, members, posts, ...input } of SAMPLE_GROUPS) {
    const { id: groupId } = await createGroup(database, getViewer(seed, coach), input);
    await database
      .insert(memberships)
      .values(members.map((name) => ({ groupId, userId: getViewer(seed, name).userId })));
    for (const post of [...posts].reverse()) await seedPost(seed, groupId, post);
  }
}
