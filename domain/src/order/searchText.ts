import { uniq } from 'es-toolkit';

export interface OrderSearchText {
  /** An order matches when each term occurs in one of its fields. */
  terms: string[];
  /** Set when the text could be an order number. */
  number?: string;
}

/** A word that names a field, as in "job 701" or "PO# 88". The stored value may lack it. */
const LABEL_PATTERN = /^(order|job|p\.?o|no|number|account|acct|erp|part|phone)[.:]?$/i;
/** The 1 of "+1 (469) 555-7733" or "14695557733". */
const COUNTRY_CODE_PATTERN = /(?:^|\s)(?:\+1|1(?=[\s(.-]*\d{3}[\s).-]*\d{3}[\s.-]*\d{4}$))/;

export function parseOrderSearchText(text: string): OrderSearchText {
  const words = uniq(text.replace(COUNTRY_CODE_PATTERN, ' ').split(/[\s#]+/)).filter((word) =>
    /[\p{L}\p{N}]/u.test(word),
  );
  const values = words.filter((word) => !LABEL_PATTERN.test(word));
  const terms = values.length > 0 ? values : words;
  return { terms, number: /^\d+(-\d+)?$/.exec(terms.join(' '))?.[0] };
}
