/** Formats a `timestamptz` column as the API does. Every connection's time zone is UTC. */
export function buildIsoTimestampSql(columnSql: string): string {
  return `to_char(${columnSql}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
