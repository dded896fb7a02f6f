import { expect, it } from 'vitest';

import { t, translateErrorCode } from '..';

it.each(['%{name}', '$&', '{{name}}'])('inserts the user text %s unchanged', (name) => {
  expect(t('accounts.greetings.morning', { name })).toBe(`Morning, ${name}`);
});

it('gives an unknown error code the general message', () => {
  expect(translateErrorCode('unknown_code')).toBe('Something went wrong. Try again.');
});
