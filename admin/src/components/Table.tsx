import clsx from 'clsx';
import { Fragment, type Key, type ReactElement, type ReactNode } from 'react';

export interface TableColumn<Row> {
  header: string;
  renderCell(row: Row): ReactNode;
  align?: 'right';
  /** Shows the header to screen readers only, as for a column of buttons. */
  isHeaderHidden?: boolean;
  className?: string;
}

interface TableProps<Row> {
  label: string;
  columns: TableColumn<Row>[];
  rows: readonly Row[];
  getRowKey(row: Row, index: number): Key;
  /** Returns the content of a full-width panel under `row`, or nothing. */
  renderDetail?(row: Row): ReactNode;
}

const CELL_CLASSES = 'px-3 first:pl-5 last:pr-5';

/** The first column is bold. A table that is too wide scrolls sideways, unless `theme.css` stacks it. */
export function Table<Row>({ label, columns, rows, getRowKey, renderDetail }: TableProps<Row>): ReactElement {
  return (
    <div tabIndex={0} className="relative overflow-x-auto -outline-offset-2">
      <table aria-label={label} className="stacking-table w-full text-left">
        <thead>
          <tr className="border-t bg-inset/60">
            {columns.map(({ header, align, isHeaderHidden }) => (
              <th
                key={header}
                scope="col"
                className={clsx(CELL_CLASSES, 'py-2 text-overline whitespace-nowrap', align && 'text-right')}
              >
                <span className={clsx(isHeaderHidden && 'sr-only')}>{header}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => {
            const detail = renderDetail?.(row);
            return (
              <Fragment key={getRowKey(row, index)}>
                <tr className={clsx('border-t', detail && 'bg-inset')}>
                  {columns.map(({ header, renderCell, align, isHeaderHidden, className }, columnIndex) => (
                    <td
                      key={header}
                      data-label={columnIndex === 0 || isHeaderHidden ? undefined : header}
                      className={clsx(
                        CELL_CLASSES,
                        'h-11 py-2 first:font-bold first:text-heading',
                        align && 'text-right tabular-nums',
                        className,
                      )}
                    >
                      {renderCell(row)}
                    </td>
                  ))}
                </tr>
                {detail && (
                  <tr className="bg-inset">
                    <td colSpan={columns.length} className="px-5 pb-4">
                      {detail}
                    </td>
                  </tr>
                )}
              </Fragment>
            );
          })}
        </tbody>
      </table>
    </div>
  );
}

/** The second, quieter line of a cell. */
export function CellNote({ children }: { children: ReactNode }): ReactElement {
  return <p className="text-sm font-medium text-secondary">{children}</p>;
}

export function createActionColumn<Row>(renderActions: (row: Row) => ReactNode): TableColumn<Row> {
  return {
    header: 'Actions',
    isHeaderHidden: true,
    renderCell: (row) => <div className="flex items-center justify-end gap-3">{renderActions(row)}</div>,
  };
}
