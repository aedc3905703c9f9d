// An in-memory replacement for the expo-file-system module, for the tests of its adapters.

/** File contents by URI. */
export const fileContents = new Map<string, string>();
const directoryUris = new Set<string>();

export const Paths = { cache: 'file:///cache' };

export function resetFileSystem(): void {
  fileContents.clear();
  directoryUris.clear();
}

function joinUri(segments: (string | { uri: string })[]): string {
  return segments.map(segment => (typeof segment === 'string' ? segment : segment.uri)).join('/');
}

export function writeFile(uri: string, content: string): void {
  const directoryUri = uri.slice(0, uri.lastIndexOf('/'));
  if (!new Directory(directoryUri).exists) {
    throw new Error(`${directoryUri} does not exist`);
  }
  fileContents.set(uri, content);
}

function readFile(uri: string): string {
  const content = fileContents.get(uri);
  if (content === undefined) {
    throw new Error(`${uri} does not exist`);
  }
  return content;
}

export class Directory {
  readonly uri: string;

  constructor(...segments: (string | Directory)[]) {
    this.uri = joinUri(segments);
  }

  get exists(): boolean {
    return [...directoryUris].some(uri => this.containsUri(uri));
  }

  create(): void {
    directoryUris.add(this.uri);
  }

  delete(): void {
    for (const collection of [directoryUris, fileContents]) {
      for (const uri of collection.keys()) {
        if (this.containsUri(uri)) {
          collection.delete(uri);
        }
      }
    }
  }

  private containsUri(uri: string): boolean {
    return `${uri}/`.startsWith(`${this.uri}/`);
  }
}

export class File {
  static downloadFileAsync = jest.fn<Promise<File>, [string, File, { signal: AbortSignal }]>();

  uri: string;

  constructor(...segments: (string | Directory)[]) {
    this.uri = joinUri(segments);
  }

  get exists(): boolean {
    return fileContents.has(this.uri);
  }

  get size(): number {
    return new TextEncoder().encode(readFile(this.uri)).length;
  }

  async bytes(): Promise<Uint8Array> {
    return new TextEncoder().encode(readFile(this.uri));
  }

  async write(content: string): Promise<void> {
    writeFile(this.uri, content);
  }

  moveSync(destination: File): void {
    if (destination.exists) {
      throw new Error(`${destination.uri} already exists`);
    }
    writeFile(destination.uri, readFile(this.uri));
    this.delete();
    this.uri = destination.uri;
  }

  delete(): void {
    if (!fileContents.delete(this.uri)) {
      throw new Error(`${this.uri} does not exist`);
    }
  }
}
