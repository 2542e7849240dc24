/** Rows with a primary key. A filter matches by equality, and ignores its `undefined` fields. */
export class FakeTable<Row extends object> {
  private readonly keyFields: (keyof Row)[];
  private rows: Row[] = [];

  constructor(...keyFields: (keyof Row)[]) {
    this.keyFields = keyFields;
  }

  listRows(filter: Partial<Row> = {}): Row[] {
    const fields = Object.keys(filter) as (keyof Row)[];
    return this.rows.filter((row) =>
      fields.every((field) => filter[field] === undefined || filter[field] === row[field]),
    );
  }

  findRow(filter: Partial<Row>): Row | undefined {
    return this.listRows(filter)[0];
  }

  hasRow(filter: Partial<Row>): boolean {
    return this.findRow(filter) !== undefined;
  }

  saveRow(savedRow: Row): void {
    this.retainRows((row) => this.keyFields.some((field) => row[field] !== savedRow[field]));
    this.rows.push(savedRow);
  }

  deleteRows(filter: Partial<Row>): void {
    const deletedRows = this.listRows(filter);
    this.retainRows((row) => !deletedRows.includes(row));
  }

  retainRows(predicate: (row: Row) => boolean): void {
    this.rows = this.rows.filter(predicate);
  }
}
