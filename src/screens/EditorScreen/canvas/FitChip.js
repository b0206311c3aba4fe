import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';

// React hears of the zoom only once the fingers rest.
const REST = 100;

export function FitChip({ viewpoint, style }) {
  const [zoom, setZoom] = useState(1);

  useEffect(() => {
    let timer;
    const readLater = () => {
      clearTimeout(timer);
      timer = setTimeout(() => setZoom(viewpoint.zoom()), REST);
    };
    readLater();
    const unsubscribe = viewpoint.subscribe(readLater);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [viewpoint]);

  if (zoom <= 1.01) return null;
  return (
    <View style={style}>
      <Chip testID="fit" icon="fit-to-screen-outline" title={`${zoom.toFixed(1)}× · Fit`} onPress={viewpoint.fit} />
    </View>
  );
}
