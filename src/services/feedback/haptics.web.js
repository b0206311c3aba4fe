const nothing = () => {};

export const haptics = { tick: nothing, success: nothing, error: nothing };
