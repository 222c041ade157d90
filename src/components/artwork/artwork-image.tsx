import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface ArtworkImageProps {
  source: number;
  style: StyleProp<ViewStyle>;
  contentFit?: ImageProps['contentFit'];
  contentPosition?: ImageProps['contentPosition'];
}

/** A decorative drawing, hidden from screen readers and transparent to touches. */
export function ArtworkImage({ source, style, contentFit = 'contain', contentPosition }: ArtworkImageProps) {
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Image
        source={source}
        accessibilityLabel=""
        contentFit={contentFit}
        contentPosition={contentPosition}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
