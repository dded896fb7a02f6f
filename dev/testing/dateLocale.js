// Makes en-GB the default locale of dates, so that the expected dates hold on any machine.
const { DateTimeFormat } = Intl;

Intl.DateTimeFormat = function (locale = 'en-GB', options) {
  return new DateTimeFormat(locale, options);
};
