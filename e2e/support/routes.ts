import { readdirSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '../../app');
const NOT_FOUND_ROUTE = '/+not-found';

/** Returns each screen's URL pattern, such as `/orders/[orderId]`. */
export function listRoutes(): string[] {
  return readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
}

export function findRoute(pathname: string): string {
  const routes = listRoutes();
  const isMatch = (route: string) =>
    route.includes('[') && new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(pathname);
  return routes.find((route) => route === pathname) ?? routes.find(isMatch) ?? NOT_FOUND_ROUTE;
}
