import { and, desc, eq } from 'drizzle-orm';

import { getFirstName } from '@core/accounts/profile';
import type { ChatRole } from '@core/chat/schemas';
import { addDays } from '@core/common/dates';
import { storeMessage } from '@server/chat/storeMessage';
import { storeReceipt } from '@server/chat/storeReceipt';
import { chatMessages, chatThreads } from '@server/chat/tables';
import { listThreads } from '@server/chat/threadQueries';
import { personalBests } from '@server/training/tables';

import type { SeedMember } from './accounts';
import { getPastTimestamp, type Seed } from './Seed';

type SeedMessage = [
  daysAgo: number,
  time: string,
  sender: ChatRole,
  text: string,
  hasWorkout?: true,
];

const PRIMARY_MESSAGES: SeedMessage[] = [
  [9, '12:40', 'member', 'I never seem to reach my protein target on office days. Any ideas?'],
  [
    9,
    '13:15',
    'coach',
    'Start with breakfast. Greek yoghurt or two eggs gets you a quarter of the way.',
  ],
  [9, '13:22', 'member', "That I can do. I'll try it this week."],
  [4, '19:05', 'member', 'My left knee pinched a little on the last set of lunges.'],
  [
    4,
    '19:30',
    'coach',
    'Thanks for telling me. Take a shorter step next time, and stop if it pinches.',
  ],
  [0, '06:02', 'coach', "How did the knee feel on this week's lunges?"],
  [0, '06:14', 'member', 'Much better with the shorter step. No pain at all.'],
  [0, '06:31', 'coach', "Look at that! Let's hold this weight next week and own it.", true],
];

const PAIN_MESSAGES: SeedMessage[] = [
  [1, '19:42', 'member', 'Something felt sharp in my last workout, so I stopped early.'],
  [0, '06:20', 'member', "It's still sore this morning. Should I skip the next one?"],
];

const INTRODUCTION_MESSAGES: SeedMessage[] = [
  [1, '18:10', 'member', "Hi! I've never lifted before, but I have two dumbbells at home."],
];

const INACTIVE_MESSAGES: SeedMessage[] = [
  [2, '09:30', 'coach', 'Thinking of you. No pressure at all: how is your week going?'],
];

const EXCHANGES = [
  ['Used the squat rack for the first time today!', 'That is a big one. How did it feel?'],
  [
    "I'm travelling next week. No gym, sadly.",
    "No problem. I'll give you a version for the hotel room.",
  ],
  [
    'Is it normal to be this sore two days later?',
    'Very normal after a new exercise. A walk helps.',
  ],
  ['What comes after this plan?', "I'm building your next one now. More pulling, as you asked."],
  ['Evenings have been chaos lately.', "Let's try two short mornings instead."],
  ['Three full push-ups this morning!', 'From zero in a month. Be proud of that.'],
  ['Can I swap the rows for pulldowns?', 'Yes, same sets and reps.'],
  ['The first week felt easier than I feared.', "Good. We'll add a little weight from Monday."],
] as const;

function listRecentMessages(client: SeedMember, clientIndex: number): SeedMessage[] {
  if (clientIndex === 0) return PRIMARY_MESSAGES;
  if (client.isAwaitingReply) return client.hasReportedPain ? PAIN_MESSAGES : INTRODUCTION_MESSAGES;
  if (client.inactiveDayCount) return INACTIVE_MESSAGES;
  const [question, reply] = EXCHANGES.at((clientIndex - 4) % EXCHANGES.length) ?? EXCHANGES[0];
  const daysAgo = 1 + (clientIndex % 4);
  return [
    [daysAgo, '17:20', 'member', question],
    [daysAgo, '18:05', 'coach', reply],
  ];
}

async function findLatestBestLogId(
  { context }: Seed,
  memberId: string,
): Promise<string | undefined> {
  const [best] = await context.database
    .select()
    .from(personalBests)
    .where(eq(personalBests.memberId, memberId))
    .orderBy(desc(personalBests.date));
  return best?.workoutLogId;
}

async function insertSeedMessage(
  seed: Seed,
  threadId: string,
  client: SeedMember,
  [daysAgo, time, sender, text, hasWorkout]: SeedMessage,
): Promise<void> {
  const { database } = seed.context;
  const userIds = { member: client.id, coach: seed.coach.id };
  const workoutLogId = hasWorkout && (await findLatestBestLogId(seed, client.id));
  const request = { threadId, clientId: `seed-${daysAgo}-${time}`, text, workoutLogId };
  const { sequence } = (await storeMessage(database, userIds[sender], request)).message;

  const sentAt = getPastTimestamp(addDays(seed.today, -daysAgo), time);
  await database
    .update(chatMessages)
    .set({ sentAt })
    .where(and(eq(chatMessages.threadId, threadId), eq(chatMessages.sequence, sequence)));
  // Marked as emailed, so that the unread-message job skips it.
  await database
    .update(chatThreads)
    .set({ lastMessageAt: sentAt, memberEmailedSequence: sequence, coachEmailedSequence: sequence })
    .where(eq(chatThreads.id, threadId));

  const role = sender === 'member' ? 'coach' : 'member';
  const isUnread =
    role === 'coach' ? client.isAwaitingReply : hasWorkout || client.inactiveDayCount;
  const reader = { userId: userIds[role], role } as const;
  await storeReceipt(database, reader, isUnread ? 'delivered' : 'read', { threadId });
}

export async function seedChat(seed: Seed): Promise<void> {
  for (const [clientIndex, client] of seed.clients.entries()) {
    const [thread] = await listThreads(seed.context.database, client.id);
    if (!thread) throw new Error(`Client ${client.id} has no thread`);
    const welcomeText = `Welcome, ${getFirstName(client.name)}! What would you most like to work on?`;
    const messages: SeedMessage[] = [
      [client.historyDayCount, '16:00', 'coach', welcomeText],
      ...listRecentMessages(client, clientIndex),
    ];
    for (const message of messages) await insertSeedMessage(seed, thread.id, client, message);
  }
}
