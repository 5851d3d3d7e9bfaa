import { useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import { makeStyles } from '../../design';
import { serverUrl } from '../../native/server';

/** A post's picture, from our own server alone. One that cannot be had, as offline, leaves no gap. */
export function Cover({ path }: { path: string | null }): ReactElement | null {
  const styles = useStyles();
  const [failed, setFailed] = useState<string>();
  if (!path?.startsWith('/') || failed === path) return null;
  return (
    <Image
      aria-hidden
      alt=""
      source={{ uri: serverUrl + path }}
      onError={() => setFailed(path)}
      style={styles.cover}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { width: '100%', aspectRatio: 16 / 9, backgroundColor: colors.sunken },
}));
