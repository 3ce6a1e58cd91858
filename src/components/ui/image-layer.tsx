import { useImageUri } from '@/hooks/use-image-uri';
import { useIsOnline } from '@/hooks/use-scope';
import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

interface ImageLayerProps extends Pick<ImageProps, 'contentFit' | 'onDisplay'> {
  /** A URL or a file store path. */
  source: string;
}

/** An image that fills its parent, and shows what lies under it while it loads or when it fails. */
export function ImageLayer({ source, ...props }: ImageLayerProps): ReactNode {
  const uri = useImageUri(source);
  // Connectivity is part of the key, so that a failed image is requested again after a reconnect.
  const requestKey = `${uri} ${useIsOnline()}`;
  const [failedKey, setFailedKey] = useState<string | null>(null);
  if (!uri || failedKey === requestKey) return null;
  return (
    <Image
      source={{ uri }}
      recyclingKey={source}
      accessibilityLabel=""
      accessible={false}
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
      onError={() => setFailedKey(requestKey)}
      {...props}
    />
  );
}
