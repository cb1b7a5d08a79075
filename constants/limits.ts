export const NAME_MAX_LENGTH = 120;
/** A name may hold none of these. */
export const NAME_FORBIDDEN_CHARACTERS = '/\\:*?"<>|';

export const PASSWORD_LENGTH = { min: 4, max: 64 } as const;

export const TEXT_TITLE_MAX_LENGTH = 200;
export const TEXT_BODY_MAX_LENGTH = 50_000;
export const TEXT_FONT_SIZE = { min: 10, max: 24, default: 12 } as const;

/** A merge whose inputs add up to more gets a soft warning. */
export const MERGE_WARNING_BYTES = 500 * 1024 * 1024;
/** Nothing is written unless this many times its estimated size is free. */
export const FREE_SPACE_FACTOR = 2;

export const RECENT_OUTPUT_COUNT = 5;
export const JOB_HISTORY_LENGTH = 20;

/** 1 fits the page to the width of the viewer. */
export const VIEWER_ZOOM = { min: 1, max: 4 } as const;
