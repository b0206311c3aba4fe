/** How the local billing and ad services should behave, where that differs from their defaults. */
export const readTestScripts = () => ({ billing: {}, ads: {} });
