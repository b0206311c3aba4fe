/** A phone runs one copy of the app, and keeps its files. */
export async function claimStorage(_onWaiting) {}

export const startAgain = (start) => start();
