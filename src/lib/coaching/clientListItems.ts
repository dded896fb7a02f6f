import type { ClientSummary } from '@core/coaching/schemas';

const CLIENT_SECTIONS = ['attention', 'onTrack', 'paused'] as const;
type ClientSection = (typeof CLIENT_SECTIONS)[number];

export type ClientListItem =
  | { type: 'heading'; key: ClientSection; clientCount: number }
  | { type: 'client'; key: string; client: ClientSummary; isFirst: boolean; isLast: boolean };

function getClientSection({ attentionReasons, isPaused }: ClientSummary): ClientSection {
  if (attentionReasons.length > 0) return 'attention';
  return isPaused ? 'paused' : 'onTrack';
}

/** Groups `clients` under a heading per non-empty section, and keeps their order within it. */
export function buildClientListItems(clients: readonly ClientSummary[]): ClientListItem[] {
  return CLIENT_SECTIONS.flatMap((section): ClientListItem[] => {
    const rows = clients
      .filter((client) => getClientSection(client) === section)
      .map((client, index, { length }): ClientListItem => ({
        type: 'client',
        key: client.id,
        client,
        isFirst: index === 0,
        isLast: index === length - 1,
      }));
    return rows.length === 0
      ? []
      : [{ type: 'heading', key: section, clientCount: rows.length }, ...rows];
  });
}
