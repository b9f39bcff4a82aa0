import {
  listSites,
  sortFinds,
  type FindFilter,
  type SortOrder,
  type StatusFilter,
} from '@leafmark/domain/collection';
import type { Find } from '@leafmark/domain/finds';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Button } from '../base/Button';
import { ChoiceChips } from '../base/ChoiceChips';
import { Row } from '../base/Row';
import { Sheet } from '../base/Sheet';
import { formatFindCount } from '../find/labels';
import { DayRangeFilter } from './DayRangeFilter';

const RECENT_SITE_COUNT = 12;

const ORDER_LABELS: Record<SortOrder, string> = {
  newest: 'Newest',
  oldest: 'Oldest',
  name: 'Name',
  site: 'Site',
  girth: 'Largest girth',
};

const STATUS_LABELS: Record<StatusFilter, string> = {
  needsNaming: 'Needs naming',
  identified: 'Identified',
  otherName: 'Not in the guide',
  noPosition: 'No pin',
  shared: 'Sharing on',
  private: 'Private',
  needsCheck: 'Check before sharing',
};

interface FilterSheetProps {
  /** Only the sites of these Finds are offered. */
  finds: readonly Find[];
  matchCount: number;
  filter: FindFilter;
  order: SortOrder;
  onFilterChange: (filter: FindFilter) => void;
  onOrderChange: (order: SortOrder) => void;
  onClose: () => void;
}

export function FilterSheet({
  finds,
  matchCount,
  filter,
  order,
  onFilterChange,
  onOrderChange,
  onClose,
}: FilterSheetProps) {
  const [isEverySiteShown, setIsEverySiteShown] = useState(false);
  const sites = useMemo(
    () => listSites(sortFinds(finds, isEverySiteShown ? 'site' : 'newest')),
    [finds, isEverySiteShown],
  );
  const shownSites = [
    ...sites.slice(0, isEverySiteShown ? undefined : RECENT_SITE_COUNT),
    filter.site ?? '',
    '',
  ];

  function resetChoices(): void {
    onFilterChange({});
    onOrderChange('newest');
  }

  return (
    <Sheet title="Sort and filter" layout="list" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.fields}>
        <ChoiceChips
          label="Sort by"
          labelsByValue={ORDER_LABELS}
          value={order}
          onChange={(value) => onOrderChange(value ?? order)}
        />
        <ChoiceChips
          label="Status"
          labelsByValue={STATUS_LABELS}
          value={filter.status}
          onChange={(status) => onFilterChange({ ...filter, status })}
        />
        <DayRangeFilter
          dayRange={filter.dayRange}
          onChange={(dayRange) => onFilterChange({ ...filter, dayRange })}
        />
        {(sites.length > 0 || filter.site !== undefined) && (
          <ChoiceChips
            label="Site"
            labelsByValue={Object.fromEntries(shownSites.map((site) => [site, site || 'No site']))}
            value={filter.site}
            onChange={(site) => onFilterChange({ ...filter, site })}
          />
        )}
        {sites.length > RECENT_SITE_COUNT && !isEverySiteShown && (
          <Button
            label={`Show all ${sites.length} sites`}
            variant="plain"
            compact
            onPress={() => setIsEverySiteShown(true)}
          />
        )}
      </ScrollView>
      <Row style={styles.actions}>
        <Button label="Reset" variant="secondary" compact onPress={resetChoices} />
        <Button
          label={`Show ${formatFindCount(matchCount)}`}
          compact
          onPress={onClose}
          style={styles.mainAction}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  actions: { paddingBottom: spacing.md },
  mainAction: { flexGrow: 1 },
});
