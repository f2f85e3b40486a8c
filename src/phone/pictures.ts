/** Names a picture that the phone holds. The same pixels always get the same id. */
export type PictureId = string;

export interface Pictures {
  /** The downscaled picture as a base64 PNG or JPEG `data:` URI, or null if it is gone. */
  load(id: PictureId): Promise<string | null>;
}

export const APP_ICON_PREFIX = 'app:';

export function appIconId(packageName: string): PictureId {
  return `${APP_ICON_PREFIX}${packageName}`;
}
