import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';
import { cloneDeepWith, omit, pick } from 'es-toolkit';

const SENSITIVE_KEY_PATTERN = /authorization|cookie|token|email|serial|query|fragment/i;
const QUERY_STRING_PATTERN = /\?[^\s"'=]+=[^\s"]*/g;

const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // Any parameter can hold a serial, since the search box accepts one.
  [QUERY_STRING_PATTERN, ''],
  [/[\w.%+'-]{1,64}(@|%40)[\w.-]+\.[a-z]{2,}/gi, '[email]'],
  [/\bBearer\s+\S+/gi, '[token]'],
  // A session token has 43 characters; push tokens are longer.
  [/[\w-]{43,}/g, '[token]'],
  [/(serial"?\s*[:=]\s*"?)\w+/gi, '$1[serial]'],
  // A serial such as AB1234CD: 6 to 20 characters, with a digit or all in capitals. Most model numbers match too.
  [/\b((?=[A-Za-z]*\d)[A-Za-z\d]{6,20}|[A-Z]{6,20})\b/g, '[serial]'],
];

/** The members of an event that can hold what a user entered. The others describe the code and the device. */
const TEXT_FIELDS = ['message', 'logentry', 'transaction', 'request', 'extra', 'tags'] as const;

export function redactText(text: string): string {
  return REPLACEMENTS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

function redactValues<Value>(value: Value): Value {
  return cloneDeepWith(value, (member, key) => {
    if (typeof key === 'string' && SENSITIVE_KEY_PATTERN.test(key)) return '[removed]';
    return typeof member === 'string' ? redactText(member) : undefined;
  });
}

/** Drops UI breadcrumbs, because they quote accessible names, which hold customer and job names. */
export function redactBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  if (/^(ui\.|touch)/.test(breadcrumb.category ?? '')) return null;
  // `arguments` holds the live objects of a console call; `message` has their text.
  return redactValues({ ...breadcrumb, data: breadcrumb.data && omit(breadcrumb.data, ['arguments']) });
}

/** Returns a copy of `event` without the user, tokens, emails, serials and query strings. */
export function redactEvent({ user, ...event }: ErrorEvent): ErrorEvent {
  return {
    ...event,
    ...redactValues(pick(event, TEXT_FIELDS)),
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => redactBreadcrumb(breadcrumb) ?? []),
    exception: cloneDeepWith(event.exception, (member, key) => {
      if (typeof member !== 'string') return undefined;
      // A stack frame's file name can be the page's URL, such as /warranty?serial=AB1234CD. Source maps need its path.
      return key === 'value' ? redactText(member) : member.replace(QUERY_STRING_PATTERN, '');
    }),
  };
}
