import { useRef } from 'react';

/** Keeps a tile in sight when its list is shortened. `follow(y)` names the tile's foot, and `listProps` go on `list`. */
export function useKeepInView(list, onScrolled) {
  const scrolled = useRef(0);
  const followed = useRef(0);

  return {
    follow: (y) => (followed.current = y),
    listProps: {
      scrollEventThrottle: 50,
      onScroll: ({ nativeEvent }) => onScrolled((scrolled.current = nativeEvent.contentOffset.y)),
      onLayout({ nativeEvent: { layout } }) {
        const y = followed.current - layout.height;
        if (layout.height > 0 && y > scrolled.current) list.current.scrollTo({ y, animated: false });
        followed.current = 0;
      },
    },
  };
}
