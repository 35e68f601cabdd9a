export interface PickedFile {
  name: string;
  /** Shows the file in an `Image`. */
  uri: string;
  appendTo(form: FormData, field: string): void;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
  name: string;
}

export interface Files {
  /** Null when the picker is closed without a choice. */
  pick(): Promise<PickedFile | null>;
  /** Fetches a file and hands it over: the share sheet on a phone, a download in a browser. */
  save(download: Download): Promise<void>;
  /** Fetches a private picture and returns an address that an `Image` can show. */
  fetchPicture(download: Download): Promise<string>;
  /** Removes every fetched copy from the device. */
  forget(): Promise<void>;
}

export const PHOTO_MAX_SIDE = 2000;

export interface Camera {
  /** The photo comes back upright and no larger than `PHOTO_MAX_SIDE`. */
  getPhoto(
    source: 'camera' | 'library',
  ): Promise<PickedFile | 'cancelled' | 'denied' | 'unavailable'>;
}
