import type { Message } from '@core/chat/schemas';

/** Returns both lists as one, oldest first. An added message replaces one with its sequence. */
export function mergeMessages(messages: readonly Message[], added: readonly Message[]): Message[] {
  const addedSequences = new Set(added.map(({ sequence }) => sequence));
  return messages
    .filter(({ sequence }) => !addedSequences.has(sequence))
    .concat(added)
    .sort((left, right) => left.sequence - right.sequence);
}

/** Returns the sequence that follows the latest gap, or undefined for contiguous messages. */
export function findGapEnd(messages: readonly Message[]): number | undefined {
  return messages.findLast(
    ({ sequence }, index) => index > 0 && messages[index - 1]?.sequence !== sequence - 1,
  )?.sequence;
}

export function hasEarlierMessages(messages: readonly Message[]): boolean {
  return (messages[0]?.sequence ?? 1) > 1;
}

/** Adds a page, newest first. Drops older messages that it does not adjoin; paging reloads them. */
export function mergePage(messages: readonly Message[], page: readonly Message[]): Message[] {
  const pageStart = page.at(-1)?.sequence ?? 1;
  const isAdjacent = messages.some(({ sequence }) => sequence === pageStart - 1);
  return mergeMessages(
    isAdjacent ? messages : messages.filter(({ sequence }) => sequence >= pageStart),
    page,
  );
}
