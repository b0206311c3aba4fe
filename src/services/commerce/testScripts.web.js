/** From the page's address, such as ?billing=timeout or ?ads=unavailable. */
export function readTestScripts() {
  const query = new URLSearchParams(window.location.search);
  const script = (name) => (query.has(name) ? { outcome: query.get(name) } : {});
  return { billing: script('billing'), ads: script('ads') };
}
