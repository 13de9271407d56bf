import { Image, type ImageProps } from 'expo-image';

import { buildApiUrl } from '@/lib/api/client';
import { useSessionStore } from '@/lib/session/sessionStore';

/** An image that needs the user's token. It is never written to the disk cache. */
export function PrivateImage({ path, ...props }: Omit<ImageProps, 'source'> & { path: string }) {
  const accessToken = useSessionStore((state) => state.tokens?.access_token);
  const source = { uri: buildApiUrl(path), headers: { Authorization: `Bearer ${accessToken}` } };
  return <Image source={source} cachePolicy="none" {...props} />;
}
