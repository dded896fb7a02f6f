import type { ReactNode } from 'react';

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
}

interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  renderActions: (row: Row) => ReactNode;
}

export function DataTable<Row extends { id: string }>({
  label,
  columns,
  rows,
  renderActions,
}: DataTableProps<Row>): ReactNode {
  return (
    <div className="card data-table">
      <table aria-label={label}>
        <thead>
          <tr>
            {columns.map(({ header }) => (
              <th key={header} scope="col" className="label">
                {header}
              </th>
            ))}
            <th scope="col">
              <span className="visually-hidden">Actions</span>
            </th>
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={row.id}>
              {columns.map(({ header, renderCell }, index) =>
                index === 0 ? (
                  <th key={header} scope="row">
                    {renderCell(row)}
                  </th>
                ) : (
                  <td key={header} data-header={header}>
                    {renderCell(row)}
                  </td>
                ),
              )}
              <td>
                <div className="actions">{renderActions(row)}</div>
              </td>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
