import { type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { type DraftItem, hasInvalidTarget } from '@core/plans/draft';
import { moveItem, removeItem } from '@core/plans/editItems';
import { findSuperset } from '@core/training/supersets';

import { t } from '@/i18n';

import { ItemEditor } from './ItemEditor';
import { ItemSummary } from './ItemSummary';
import { SortableRows } from './SortableRows';

interface ItemListProps {
  items: DraftItem[];
  onChange: (items: DraftItem[]) => void;
}

export function ItemList({ items, onChange }: ItemListProps): ReactNode {
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);

  /** Follows an item through a move, also when its exercise appears twice. */
  function getItemKey({ exerciseId }: DraftItem, index: number): string {
    const earlierItems = items.slice(0, index).filter((item) => item.exerciseId === exerciseId);
    return `${exerciseId}:${earlierItems.length}`;
  }

  function changeItem(changedIndex: number, changedItem: DraftItem): void {
    setExpandedIndex(changedIndex);
    onChange(items.map((item, index) => (index === changedIndex ? changedItem : item)));
  }

  function reorderItems(fromIndex: number, toIndex: number): void {
    setExpandedIndex(expandedIndex === fromIndex ? toIndex : null);
    onChange(moveItem(items, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(
      t('plans.item.moved', { position: toIndex + 1, total: items.length }),
    );
  }

  function deleteItem(index: number): void {
    setExpandedIndex(null);
    onChange(removeItem(items, index));
  }

  function renderItem(item: DraftItem, index: number, dragHandle: ReactNode): ReactNode {
    const isExpanded = index === expandedIndex || hasInvalidTarget(item);
    return (
      <>
        <ItemSummary
          item={item}
          isExpanded={isExpanded}
          isInSuperset={findSuperset(items, item).length > 1}
          dragHandle={dragHandle}
          onPress={() => setExpandedIndex(isExpanded ? null : index)}
        />
        {isExpanded && (
          <ItemEditor
            item={item}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            onChange={(changedItem) => changeItem(index, changedItem)}
            onMove={(offset) => reorderItems(index, index + offset)}
            onRemove={() => deleteItem(index)}
          />
        )}
      </>
    );
  }

  return (
    <SortableRows items={items} getKey={getItemKey} renderItem={renderItem} onMove={reorderItems} />
  );
}
