/** Metro expands this call to the files of `app/`. */
export const routeContext = require.context('../app');
