import { CellNote, type TableColumn } from '../../components/Table';

export const PERSON_COLUMN: TableColumn<{ email: string; name: string | null; phone?: string | null }> = {
  header: 'Person',
  className: 'min-w-48 wrap-anywhere',
  renderCell: ({ email, name, phone }) => (
    <>
      {name ?? email}
      {name && <CellNote>{email}</CellNote>}
      {phone && <CellNote>{phone}</CellNote>}
    </>
  ),
};
