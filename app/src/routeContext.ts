/** The route files, as Metro lists them. */
export const routeContext = require.context('../app');
