/** Calls `make` when its result is first wanted, and keeps it. */
export function once(make) {
  let made;
  return () => (made ??= make());
}
