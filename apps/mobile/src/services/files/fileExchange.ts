export type PickedFile = {
  byteCount: number;
  /** Decodes the file as UTF-8, without its byte order mark. */
  readText: () => Promise<string>;
};

export type FileExchange = {
  /** Opens the system share sheet for a JSON file with the given name and content. */
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** Opens the system document picker. Resolves with null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the app's own copies of shared and picked files. It never throws. */
  deleteCopies: () => void;
};
