/** `received` counts the bytes that the server holds from the photo's start. */
export type PhotoReply =
  | {id: string; status: 'stored'}
  | {id: string; status: 'partial'; received: number};

/** The `code` of a refusal after which the server has forgotten the photo's parts. */
export const PHOTO_DAMAGED = 'photo_damaged';
