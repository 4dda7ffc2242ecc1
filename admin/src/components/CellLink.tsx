import type { ReactElement } from 'react';
import { Link, type LinkProps } from 'react-router';

/** Opens the record of a table's row. */
export function CellLink(props: LinkProps): ReactElement {
  return <Link className="block py-0.5 wrap-anywhere text-link hover:underline" {...props} />;
}
