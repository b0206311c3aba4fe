import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/controls/Button';
import { ActionMenu } from '../../../components/controls/Dialog';
import { backUpAll } from '../../../store/library/backupThunks';
import { styles } from '../styles';

export function GalleryMenu({ onCompare }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = [
    { testID: 'compare', title: 'Export side by side', icon: 'view-grid-outline', onPress: onCompare },
    {
      testID: 'backup-all',
      title: 'Back up all',
      icon: 'archive-arrow-down-outline',
      onPress: () => dispatch(backUpAll()),
    },
    { title: 'Import or restore', icon: 'import', onPress: () => navigation.navigate('Import') },
  ];
  return (
    <>
      <IconButton
        testID="gallery-menu"
        icon="dots-vertical"
        label="Gallery menu"
        onPress={() => setIsOpen(true)}
        style={styles.headerEnd}
      />
      {isOpen && <ActionMenu title="All designs" actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
