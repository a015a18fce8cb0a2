export const BYTES_PER_MEGABYTE = 1_048_576

// Lengths count Unicode code points after trimming.
export const MIN_DISPLAY_NAME_LENGTH = 2
export const MAX_DISPLAY_NAME_LENGTH = 40
export const MAX_GROUP_NAME_LENGTH = 60
export const MAX_SUBJECT_LENGTH = 60
export const MAX_MESSAGE_LENGTH = 4_000

export const MAX_CODES_PER_REQUEST = 200
export const MAX_GROUP_MEMBERS = 1_000
export const MAX_PINNED_MESSAGES = 10
export const MESSAGE_PAGE_SIZE = 200

/** `unreadMessageCount` saturates at this value, which the app displays as "99+". */
export const MAX_UNREAD_COUNT = 100

/** Upper bound of a revision or sequence: the largest PostgreSQL `integer`. */
export const MAX_REVISION = 2_147_483_647

/** Upper bound of a JSON request body and of a socket frame. */
export const MAX_PAYLOAD_BYTES = 65_536
export const MAX_IMAGE_PIXELS = 100_000_000
