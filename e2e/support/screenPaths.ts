/** The name and path of every screen that needs a session, filled in with `params`. */
export function listScreenPaths({ signedInRoutes, tabRoutes, teamRoutes }, params) {
  function getParam(_match, name) {
    if (!params[name]) throw new Error(`getPathParams has no value for :${name}.`);
    return params[name];
  }
  const listPaths = (prefix, routes) =>
    Object.keys(routes).map(name => ({
      name,
      path: (prefix + routes[name].path).replace(/:(\w+)/g, getParam),
    }));
  return [
    ...listPaths('/', { Teams: { path: '' }, ...signedInRoutes }),
    ...listPaths('/teams/:teamId/', { Kitty: { path: '' }, ...tabRoutes, ...teamRoutes }),
  ];
}
