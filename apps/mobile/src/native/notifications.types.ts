export interface PlannedNote {
  /** Comes back when the notification is tapped. */
  id: string;
  title: string;
  body: string;
  /** On the phone's own clock. */
  at: number;
}

/** `blocked` can be changed only in the phone's settings. */
export type NotePermission = 'granted' | 'askable' | 'blocked' | 'unsupported';

/** Local notifications. Nothing is ever pushed. */
export interface Notifier {
  permission(): Promise<NotePermission>;
  /** `channel` names these notifications in Android's settings. */
  ask(channel: string): Promise<void>;
  /** Replaces all that is planned. With no notes it also clears those on show. */
  replace(notes: readonly PlannedNote[], channel: string): Promise<void>;
  /** Also reports the tap that started the app. */
  onTap(open: (id: string) => void): () => void;
}
