import { Share } from 'react-native';

/** `offered` is all that can be known of a share sheet: the customer may still close it. */
export type ShareOutcome = 'offered' | 'copied' | 'failed';

export function shareText(message: string): Promise<ShareOutcome> {
  return Share.share({ message }).then(
    () => 'offered',
    () => 'failed',
  );
}
