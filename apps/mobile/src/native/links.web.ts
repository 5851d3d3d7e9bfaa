/** Web addresses get a tab of their own, since the sign-in lives in this one. */
export async function openLink(url: string): Promise<boolean> {
  if (url.startsWith('tel:')) window.location.assign(url);
  else window.open(url, '_blank', 'noopener');
  return true;
}
