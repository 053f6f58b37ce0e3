import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { PageDots } from './page-dots';
import { Photo } from './photo';

interface ImagePagerProps {
  photos: readonly string[];
  height: number;
  /** Defaults to the window width. */
  width?: number;
  /** Height of the content that overlaps the bottom edge. */
  indicatorOffset?: number;
}

/** Pages by swipe; a tap advances too, as the alternative to the gesture. */
export function ImagePager({
  photos,
  height,
  width,
  indicatorOffset = 0,
}: ImagePagerProps): ReactElement {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const pageSize = { width: width ?? windowWidth, height };
  const scrollRef = useRef<ScrollView>(null);
  const [activeIndex, setActiveIndex] = useState(0);

  if (photos.length < 2) return <Photo path={photos[0]} style={pageSize} />;

  return (
    <View style={pageSize}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) =>
          setActiveIndex(Math.round(event.nativeEvent.contentOffset.x / pageSize.width))
        }
      >
        {photos.map((path, index) => (
          <Pressable
            key={path}
            role="button"
            aria-label={t('common.photoPosition', { position: index + 1, total: photos.length })}
            onPress={() =>
              scrollRef.current?.scrollTo({ x: ((index + 1) % photos.length) * pageSize.width })
            }
          >
            <Photo path={path} style={pageSize} />
          </Pressable>
        ))}
      </ScrollView>
      <PageDots
        isOnPhoto
        count={photos.length}
        activeIndex={activeIndex}
        style={[styles.dots, { bottom: indicatorOffset + spacing.md }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { position: 'absolute', left: 0, right: 0 },
});
