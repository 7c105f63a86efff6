/** Expo's folders that static hosts leave out, with the names that they get instead. */
export const RENAMED_FOLDERS = { '_expo/static/js/web/': 'js/', 'assets/node_modules/': 'assets/packages/' };

/** GitHub Pages drops names that begin with `_` or `.`, and Cloudflare Pages drops `node_modules`. */
export function isDroppedByHosts(name: string): boolean {
  return /(^|\/)([_.]|node_modules\/)/.test(name);
}
