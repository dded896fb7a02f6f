import { I18n, type TranslateOptions } from 'i18n-js';

import { en } from './en';

type KeyPaths<Node> = {
  [Key in keyof Node & (string | number)]: Node[Key] extends string | { one: string; other: string }
    ? `${Key}`
    : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & (string | number)];

type TranslationKey = KeyPaths<typeof en>;

const i18n = new I18n({ en });

// The default interpolation rescans its own output, so it would expand `%{…}` in a user's text.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));

/** Each feature's `errors` section, keyed by the error codes of the API and of form rules. */
const ERROR_MESSAGES: Record<string, string> = Object.assign(
  {},
  ...Object.values(en).map((section) => ('errors' in section ? section.errors : {})),
);

/** `%{name}` is replaced from `values`, and `values.count` selects `one` or `other`. */
function translateKey(key: TranslationKey, values?: TranslateOptions): string {
  return i18n.t(key, values);
}

export function translateErrorCode(code: string): string {
  return ERROR_MESSAGES[code] ?? translateKey('common.errors.unexpected');
}

export { translateKey as t };
