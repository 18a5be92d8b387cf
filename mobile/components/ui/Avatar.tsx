import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';

interface PictureProps extends PropsWithChildren {
  url: string | null | undefined;
  size: number;
  radius: number;
}

/** A picture over its fallback, which shows while it loads and if it never does. */
function Picture({ url, size, radius, children }: PictureProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden bg-action-tint"
      style={{ width: size, height: size, borderRadius: radius }}
    >
      {children}
      {!!url && (
        <Image
          source={url}
          recyclingKey={url}
          alt=""
          style={{ position: 'absolute', width: size, height: size }}
        />
      )}
    </View>
  );
}

interface AvatarProps {
  of: { username: string; avatarUrl?: string | null };
  size?: number;
}

export function Avatar({ of, size = 52 }: AvatarProps): ReactElement {
  return (
    <Picture url={of.avatarUrl} size={size} radius={size * 0.38}>
      <Txt size={size < 36 ? 'tiny' : 'strong'} tone="action-ink" allowFontScaling={false}>
        {[...of.username].slice(0, 2).join('').toUpperCase()}
      </Txt>
    </Picture>
  );
}

export function Thumbnail({
  url,
  size = 52,
}: Pick<PictureProps, 'url'> & { size?: number }): ReactElement {
  return (
    <Picture url={url} size={size} radius={10}>
      <Icon name="image-outline" color="action-ink" />
    </Picture>
  );
}
