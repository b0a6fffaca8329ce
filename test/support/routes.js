/** Returns `{method, path, name}` for each route of the Express `app`. */
export const listRoutes = app =>
  app.router.stack
    .filter(layer => layer.route)
    .flatMap(({ route: { path, methods } }) =>
      Object.keys(methods).map(method => ({
        method,
        path,
        name: `${method.toUpperCase()} ${path}`,
      })),
    );

/** Replaces every parameter in the route's path with `value`. */
export const buildRouteUrl = (route, value) =>
  route.path.replace(/:\w+/g, value);
