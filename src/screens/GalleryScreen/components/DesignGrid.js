import { useCallback, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { EmptyState } from '../../../components/controls/EmptyState';
import { Input } from '../../../components/controls/Field';
import { layout, Row } from '../../../components/controls/layout';
import { DesignCard } from '../../../components/designs/DesignCard';
import { LINEUP_LETTERS } from '../../../design/exportKinds';
import { openDesign } from '../../../store/library/libraryThunks';
import { SORTS, WIDE_CARD } from '../constants';
import { styles } from '../styles';
import { DesignActions } from './DesignActions';

export function DesignGrid({ designs, sort, search, round, refine, showMore, choosing, launch }) {
  const open = useCallback((id) => launch(openDesign, id), [launch]);
  const [menuTarget, setMenuTarget] = useState(null);
  const columns = Math.max(2, Math.floor(useWindowDimensions().width / WIDE_CARD));
  const actionsFor = ({ id }) =>
    choosing.ids
      ? { onOpen: choosing.toggle, letter: LINEUP_LETTERS[choosing.ids.indexOf(id)] ?? '' }
      : { onOpen: open, onMenu: setMenuTarget };
  // By name, a copy stands beside its original.
  const showCopy = () => sort === 'date' && refine();

  return (
    <View style={layout.fill}>
      <Row style={styles.controls}>
        <Input
          testID="gallery-search"
          label="Search by name"
          placeholder="Search"
          inputMode="search"
          value={search}
          onChangeText={(text) => refine({ search: text })}
          style={styles.search}
        />
        {Object.entries(SORTS).map(([id, title]) => (
          <Chip
            key={id}
            title={title}
            label={`Sort by ${id}`}
            selected={id === sort}
            onPress={() => refine({ sort: id })}
          />
        ))}
      </Row>
      <FlatList
        key={`${columns} ${round}`}
        data={designs}
        numColumns={columns}
        renderItem={({ item }) => (
          <DesignCard testID="gallery-item" summary={item} columns={columns} {...actionsFor(item)} />
        )}
        ListEmptyComponent={<EmptyState icon="magnify" title="No matches" hint="Try another part of the name." />}
        onEndReached={showMore}
        onEndReachedThreshold={0.3}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.grid}
      />
      <DesignActions target={menuTarget} launch={launch} onDuplicated={showCopy} onClose={() => setMenuTarget(null)} />
    </View>
  );
}
