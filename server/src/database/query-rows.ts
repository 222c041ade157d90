import type { EntityManager } from 'typeorm';

/**
 * Runs `sql` with its `:name` placeholders bound to `parameters`. It is for the most frequent reads, where building the
 * query and hydrating entities would take more CPU time than the query itself.
 */
export function queryRows<Row>(manager: EntityManager, sql: string, parameters: object): Promise<Row[]> {
  return manager.query<Row[]>(...manager.dataSource.driver.escapeQueryWithParameters(sql, parameters));
}
