/** Named texts that outlive the app. A write is whole or not at all. */
export interface DocumentService {
  list(): Promise<string[]>;
  read(name: string): Promise<string | null>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}
