import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { useOverlayInset } from '../../hooks/ui/useOverlayInset.js';
import { spacing } from '../../theme.js';
import AppText from '../ui/AppText.js';
import ScreenFrame from './ScreenFrame.js';

const Separator = () => <View style={styles.separator} />;

const InsetList = props => {
  const paddingBottom = spacing.large + useOverlayInset();
  return (
    <FlashList
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
};

/** A virtualized list of `items`; renders `children` between `title` and the list. */
const ListScreen = ({ title, items, renderItem, children }) => (
  <ScreenFrame>
    <InsetList
      tabIndex={0}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText variant="title">{title}</AppText>
          {children}
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
    />
  </ScreenFrame>
);

const styles = StyleSheet.create({
  content: { padding: spacing.large },
  header: { gap: spacing.large, paddingBottom: spacing.large },
  separator: { height: spacing.small },
});

export default ListScreen;
