import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { ListCardCell } from './Card';
import { BottomSpacer } from './ScreenFrame';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header: ReactNode;
}

/** A virtualized `ListCard` that fills a `ScreenFrame`. */
export function CardList<Item>({ items, getKey, renderRow, header }: CardListProps<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={BottomSpacer}
      renderItem={({ item, index }) => (
        <ListCardCell isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListCardCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
