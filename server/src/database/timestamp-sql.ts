/** SQL for the text that `Date.toISOString` gives for the timestamp `columnSql`. */
export function buildIsoTimestampSql(columnSql: string): string {
  return `to_char(${columnSql} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
