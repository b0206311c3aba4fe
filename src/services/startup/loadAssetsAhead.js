/** A phone has every asset in its bundle. */
export async function loadAssetsAhead() {}
