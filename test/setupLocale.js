const { activateLocale } = require('../i18n/locale');

const activateSourceLocale = () => activateLocale(['en-US'], 'US');

// The first call serves the tables of `test.each`, which are evaluated before any hook.
activateSourceLocale();
afterEach(activateSourceLocale);
