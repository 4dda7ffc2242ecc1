import { CellNote, type TableColumn } from '../../components/Table';

export const PERSON_COLUMN: TableColumn<{ email: string; name: string | null; phone?: string | null }> = {
  header: 'Person',
  className: 'min-w-48 wrap-anywhere',
  renderCell: ({ email, name, phone }) => (
    <>
      {name ?? email}
      <CellNote>{[name && email, phone].filter(Boolean).join(' · ')}</CellNote>
    </>
  ),
};
