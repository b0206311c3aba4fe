export const NAME_LENGTH = 40;
export const LETTERING_LENGTH = 12;
/** After the panel's own. */
export const FADE_COLORS = 2;
export const HISTORY_LENGTH = 50;
export const RECENT_COLORS = 16;

export const PATTERN_SCALE = { min: 50, max: 200, initial: 100 };
export const MAX_ZOOM = 6;

export const KICKS_BYTES = 5 * 1024 * 1024;
export const BACKUP_BYTES = 1024 ** 3;

/** A picture is decoded whole, at four bytes a pixel, before it can be scaled down. */
export const PICTURE_MEGAPIXELS = 65;
export const PICTURE_BYTES = 50 * 1024 * 1024;

export const COMPARED_DESIGNS = { min: 2, max: 4 };

export const FREE_EXPORTS_PER_DAY = 3;
export const REWARDS_PER_DAY = 5;
export const ENTITLEMENT_GRACE_DAYS = 7;

export const CODE_LIMITS = { pasted: 20_000, code: 4096, inflatedBytes: 64 * 1024 };
