import { RecordTables } from './RecordTables';

/** A snapshot file while it is attached to the app's connection. */
export class Snapshot extends RecordTables {
  /** Resolves to false for a damaged page or index. `quick_check` would miss a wrong index entry. */
  async checkIntegrity(): Promise<boolean> {
    const [row] = await this.connection.getAllAsync<{ integrity_check: string }>(
      `PRAGMA ${this.schemaSql}.integrity_check(1)`,
      [],
    );
    return row?.integrity_check === 'ok';
  }

  writeApplicationId(applicationId: number): Promise<void> {
    return this.connection.execAsync(`PRAGMA ${this.schemaSql}.application_id = ${applicationId}`);
  }

  /** Stores `manifest` as JSON. Call it once for a snapshot. */
  async writeManifest(manifest: object): Promise<void> {
    await this.connection.execAsync(`CREATE TABLE ${this.schemaSql}.manifest (data TEXT NOT NULL)`);
    await this.connection.runAsync(`INSERT INTO ${this.schemaSql}.manifest VALUES (?)`, [
      JSON.stringify(manifest),
    ]);
  }

  async readManifest(): Promise<unknown> {
    const [row] = await this.connection.getAllAsync<{ data: string }>(
      `SELECT data FROM ${this.schemaSql}.manifest LIMIT 1`,
      [],
    );
    return row && JSON.parse(row.data);
  }
}
