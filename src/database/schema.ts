import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export const LOG_TABLE = 'log_entries';

/** Lets SQLite filter, order, count and search without reading the table's wide rows. */
const CREATE_LIST_INDEX = `create index "${LOG_TABLE}_list" on "${LOG_TABLE}" ("generation", "qso_date_ms", "deleted", "search_text", "band", "qrz_uploaded", "_status");`;

/** A change needs a higher `version`, a step in `migrations` and a fixture in test/fixtures/log. */
export const schema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: LOG_TABLE,
      columns: [
        // Only rows of the active generation belong to the log; a restore writes the next one.
        { name: 'generation', type: 'number' },
        { name: 'call', type: 'string' },
        { name: 'grid', type: 'string', isOptional: true },
        { name: 'band', type: 'string' },
        { name: 'freq_mhz', type: 'number', isOptional: true },
        { name: 'mode', type: 'string' },
        { name: 'qso_date_ms', type: 'number' },
        { name: 'rst_sent', type: 'string' },
        { name: 'rst_rcvd', type: 'string' },
        { name: 'my_call', type: 'string' },
        { name: 'my_grid', type: 'string' },
        { name: 'comment', type: 'string', isOptional: true },
        { name: 'extra_fields_json', type: 'string' },
        { name: 'qrz_uploaded', type: 'boolean' },
        { name: 'qrz_log_id', type: 'string', isOptional: true },
        // WatermelonDB overwrites a column named `updated_at`.
        { name: 'updated_at_ms', type: 'number' },
        { name: 'deleted', type: 'boolean' },
        // Derived from the columns above on every write.
        { name: 'dxcc_code', type: 'number', isOptional: true },
        { name: 'search_text', type: 'string' },
      ],
      unsafeSql: sql => sql + CREATE_LIST_INDEX,
    }),
  ],
});

export const migrations = schemaMigrations({ migrations: [] });
