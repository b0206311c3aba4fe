import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/controls/Button';
import { Dialog } from '../../../components/controls/Dialog';
import { EmptyState } from '../../../components/controls/EmptyState';
import { ShoeTiles } from '../../../components/designs/ShoeTiles';
import { startDesign } from '../../../store/library/libraryThunks';

export function NoDesigns({ launch }) {
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const start = (silhouetteId) => {
    setIsChoosing(false);
    launch(startDesign, { silhouetteId });
  };
  return (
    <EmptyState icon="shoe-sneaker" title="No designs yet" hint="Pick a shoe and colour it. It saves as you go.">
      <Button icon="plus" title="New design" onPress={() => setIsChoosing(true)} />
      <Button
        testID="gallery-import"
        kind="quiet"
        icon="import"
        title="Import"
        onPress={() => navigation.navigate('Import')}
      />
      {isChoosing && (
        <Dialog title="Pick a shoe" onClose={() => setIsChoosing(false)}>
          <ShoeTiles testIDPrefix="pick" onPick={start} />
        </Dialog>
      )}
    </EmptyState>
  );
}
