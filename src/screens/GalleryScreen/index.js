import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/controls/EmptyState';
import { HeaderBar } from '../../components/shell/HeaderBar';
import { MESSAGES } from '../../constants/messages';
import { useEditorLauncher } from '../../hooks/useEditorLauncher';
import { ChoosingBar } from './components/ChoosingBar';
import { DesignGrid } from './components/DesignGrid';
import { GalleryMenu } from './components/GalleryMenu';
import { NoDesigns } from './components/NoDesigns';
import { useChoosing } from './useChoosing';
import { useGallery } from './useGallery';

export function GalleryScreen() {
  const launch = useEditorLauncher();
  const choosing = useChoosing();
  const gallery = useGallery();
  return (
    <>
      {choosing.ids ? (
        <ChoosingBar {...choosing} />
      ) : (
        <HeaderBar title="Gallery">{gallery.hasAny && <GalleryMenu onCompare={choosing.start} />}</HeaderBar>
      )}
      {gallery.hasFailed && (
        <EmptyState icon="database-alert-outline" title="Couldn’t show your designs" hint={MESSAGES.storageFailed}>
          <Button title="Try again" onPress={() => gallery.refine()} />
        </EmptyState>
      )}
      {gallery.hasAny === false && <NoDesigns launch={launch} />}
      {gallery.hasAny && <DesignGrid {...gallery} choosing={choosing} launch={launch} />}
    </>
  );
}
